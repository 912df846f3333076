import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { UrgentLink } from '@/components/buttons/urgent-link';
import { SaveBanner } from '@/components/feedback/save-banner';
import { useDueDatePicker } from '@/components/forms/use-due-date-picker';
import { BumpBody, BumpFootprint, BumpRipples } from '@/components/illustrations/bump';
import { Group } from '@/components/layout/group';
import { GroupRow } from '@/components/layout/group-row';
import { IconParagraph } from '@/components/layout/icon-paragraph';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Heading } from '@/components/primitives/heading';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { APP_NAME } from '@/constants/app';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

export function WelcomeScreen(): ReactElement {
    const { t, formatDate } = useLocale();
    const dueDate = useSettings((state) => state.dueDate);
    const updateSettings = useSettings((state) => state.update);
    const { open: openPicker, triggerRef, dialog } = useDueDatePicker();

    const hero = (
        <View style={styles.hero}>
            <View aria-hidden style={styles.illustration}>
                <BumpBody />
                <BumpRipples />
                <BumpFootprint />
            </View>
            <View style={styles.languageButton}>
                <IconButton
                    label={t('languagePicker.title')}
                    icon="globe"
                    variant="plain"
                    onPress={() => updateSettings({ language: null })}
                />
            </View>
        </View>
    );
    const footer = (
        <>
            <SaveBanner />
            <UrgentLink />
            {!dialog && (
                <Button
                    label={t('welcome.continue')}
                    guardsDoubleTap
                    onPress={() => updateSettings({ onboardingDone: true })}
                />
            )}
        </>
    );

    return (
        <Screen omitInset="top" footer={footer} dialog={dialog}>
            <ScrollContent hero={hero}>
                <Column gap={1}>
                    <Heading variant="title">{APP_NAME}</Heading>
                    <Text variant="subhead" weight="regular" color="textMuted">
                        {t('welcome.tagline')}
                    </Text>
                </Column>
                <Column gap={3}>
                    <IconParagraph icon="info" text={t('safety.disclaimer')} />
                    <IconParagraph icon="lock" text={t('welcome.privacy')} />
                </Column>
                <Group>
                    <GroupRow
                        ref={triggerRef}
                        icon="calendar"
                        title={t('dueDate.title')}
                        value={dueDate ? formatDate(dueDate, 'medium') : t('welcome.optional')}
                        onPress={openPicker}
                    />
                </Group>
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    // Takes nearly all the height that the text leaves, so small phones show the disclaimer first.
    hero: {
        flexGrow: 100,
        minHeight: runtime.insets.top + 120,
        paddingTop: runtime.insets.top + theme.space(3),
        borderBottomStartRadius: theme.radius.card,
        borderBottomEndRadius: theme.radius.card,
        backgroundColor: theme.colors.tapSurface,
    },
    illustration: { flex: 1 },
    languageButton: {
        position: 'absolute',
        top: runtime.insets.top + theme.space(3),
        end: theme.space(3),
    },
}));
