import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '../primitives/heading';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface SectionProps extends ViewProps {
    title?: string;
    footnote?: string;
}

export function Section({ title, footnote, children, ...props }: SectionProps): ReactElement {
    return (
        <Column gap={2} {...props}>
            {title !== undefined && (
                <Heading
                    variant="secondary"
                    weight="semibold"
                    color="textMuted"
                    style={styles.text}
                >
                    {title}
                </Heading>
            )}
            {children}
            {footnote !== undefined && (
                <Text variant="secondary" color="textMuted" style={styles.text}>
                    {footnote}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    text: { paddingHorizontal: theme.space(2) },
}));
