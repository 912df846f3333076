import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SaveBanner } from '@/components/feedback/save-banner';
import { SwitchRow } from '@/components/forms/switch-row';
import { Group } from '@/components/layout/group';
import { GroupRow } from '@/components/layout/group-row';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { formatPhoneNumber } from '@/locale/phrases';

export function SettingsScreen(): ReactElement {
    const locale = useLocale();
    const { t, formatDate } = locale;
    const { dueDate, careTeamPhone, appearance, hapticsOn, update } = useSettings((state) => state);
    const notSet = t('settings.notSet');

    return (
        <Screen omitInset="bottom">
            <ScrollContent>
                <PageTitle title={t('tabs.settings')} />
                <SaveBanner />
                <Section title={t('settings.pregnancy')}>
                    <Group>
                        <GroupRow
                            icon="calendar"
                            title={t('dueDate.title')}
                            value={dueDate ? formatDate(dueDate, 'medium') : notSet}
                            onPress={() => router.navigate('/settings/due-date')}
                        />
                        <GroupRow
                            icon="phone"
                            title={t('phone.title')}
                            value={
                                careTeamPhone ? formatPhoneNumber(locale, careTeamPhone) : notSet
                            }
                            onPress={() => router.navigate('/settings/phone')}
                        />
                    </Group>
                </Section>
                <Section title={t('settings.app')}>
                    <Group>
                        <GroupRow
                            icon="globe"
                            title={t('settings.language')}
                            value={locale.nativeName}
                            onPress={() => router.navigate('/settings/language')}
                        />
                        <GroupRow
                            icon="moon"
                            title={t('appearance.title')}
                            value={t(`appearance.${appearance}`)}
                            onPress={() => router.navigate('/settings/appearance')}
                        />
                        <SwitchRow
                            icon="haptics"
                            title={t('settings.haptics')}
                            isOn={hapticsOn}
                            onChange={(isOn) => update({ hapticsOn: isOn })}
                        />
                    </Group>
                </Section>
                <Section title={t('settings.data')}>
                    <Group>
                        <GroupRow
                            icon="download"
                            title={t('backup.title')}
                            onPress={() => router.navigate('/settings/backup')}
                        />
                        <GroupRow
                            icon="trash"
                            color="danger"
                            title={t('deleteAll.title')}
                            onPress={() => router.navigate('/settings/delete')}
                        />
                    </Group>
                </Section>
                <Group>
                    <GroupRow
                        icon="info"
                        title={t('about.title')}
                        onPress={() => router.navigate('/settings/about')}
                    />
                </Group>
            </ScrollContent>
        </Screen>
    );
}
