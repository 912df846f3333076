import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { useGoBack } from '@/hooks/use-navigation';

import { IconButton } from '../buttons/icon-button';
import { Heading } from '../primitives/heading';
import { Row } from '../primitives/stack';

/** The back button and title of a stacked screen. */
export function Header({ title }: { title?: string }): ReactElement {
    const { t } = useLocale();
    const goBack = useGoBack();
    const isLargeText = useIsLargeText();

    return (
        <Row gap={2} style={styles.header}>
            <IconButton label={t('common.back')} icon="back" onPress={goBack} />
            {title !== undefined && (
                <Heading
                    variant={isLargeText ? 'caption' : 'body'}
                    weight="semibold"
                    align={isLargeText ? undefined : 'center'}
                    style={styles.title(isLargeText)}
                >
                    {title}
                </Heading>
            )}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { paddingTop: theme.space(3), paddingHorizontal: theme.space(4) },
    // The end margin matches the button, which centers the title on the screen.
    title: (isLargeText: boolean) => ({
        flex: 1,
        marginEnd: isLargeText ? 0 : theme.size.target + theme.space(2),
    }),
}));
