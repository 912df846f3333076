import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../icons/icon';
import type { IconName } from '../icons/paths';
import { Heading } from '../primitives/heading';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface IconParagraphProps {
    icon: IconName;
    heading?: string;
    text: string;
}

export function IconParagraph({ icon, heading, text }: IconParagraphProps): ReactElement {
    return (
        <View style={styles.row}>
            <Icon name={icon} size={22} color="link" />
            <Column gap={1} style={styles.texts}>
                {heading !== undefined && (
                    <Heading variant="body" weight="bold">
                        {heading}
                    </Heading>
                )}
                <Text>{text}</Text>
            </Column>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.space(3) },
    texts: { flex: 1 },
}));
