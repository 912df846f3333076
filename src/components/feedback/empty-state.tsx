import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, type ButtonProps } from '../buttons/button';
import { Icon } from '../icons/icon';
import type { IconName } from '../icons/paths';
import { Heading } from '../primitives/heading';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface EmptyStateProps {
    artwork: IconName | ReactElement;
    title: string;
    body: string;
    action: ButtonProps;
}

/** Takes the place of content that is absent or failed to load, and says what to do next. */
export function EmptyState({ artwork, title, body, action }: EmptyStateProps): ReactElement {
    return (
        <Column gap={6} style={styles.container}>
            {typeof artwork === 'string' ? (
                <View style={styles.badge}>
                    <Icon name={artwork} size={40} color="link" />
                </View>
            ) : (
                artwork
            )}
            <Column gap={2} style={styles.block}>
                <Heading variant="heading" align="center">
                    {title}
                </Heading>
                <Text color="textMuted" align="center">
                    {body}
                </Text>
            </Column>
            <View style={styles.action}>
                <Button {...action} />
            </View>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    badge: {
        padding: theme.space(7),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.tapSurface,
    },
    block: { alignSelf: 'stretch' },
    action: { minWidth: 160, maxWidth: '100%' },
}));
