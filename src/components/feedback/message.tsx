import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useAnnouncement } from '@/hooks/use-screen-reader';

import { Icon } from '../icons/icon';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

interface MessageProps extends PropsWithChildren {
    text: string;
    type?: 'error' | 'info';
}

/** An inline outcome, announced when it appears. `children` is an optional action. */
export function Message({ text, type = 'error', children }: MessageProps): ReactElement {
    const color = type === 'error' ? 'danger' : 'text';
    const isLargeText = useIsLargeText();
    useAnnouncement(text);

    return (
        <Row gap={2} style={styles.message(children !== undefined)} pointerEvents="box-none">
            <Row gap={2} style={styles.content(isLargeText)} pointerEvents="none">
                <Icon name={type === 'error' ? 'alert' : 'info'} color={color} />
                <Text variant="secondary" weight="semibold" color={color} style={styles.text}>
                    {text}
                </Text>
            </Row>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    message: (hasAction: boolean) => ({
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        paddingVertical: theme.space(hasAction ? 2 : 3),
        paddingStart: theme.space(4),
        paddingEnd: theme.space(hasAction ? 2 : 4),
        borderWidth: 1,
        borderColor: theme.colors.border,
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.surface,
    }),
    content: (isLargeText: boolean) => ({
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: isLargeText ? '100%' : '55%',
    }),
    text: { flex: 1 },
}));
