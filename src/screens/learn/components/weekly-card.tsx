import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/button';
import { ContactGuidance } from '@/components/counts/contact-guidance';
import { Card } from '@/components/layout/card';
import { SegmentedProgress } from '@/components/layout/segmented-progress';
import { Separator } from '@/components/layout/separator';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { type IsoDate } from '@/helpers/local-day';
import { FIRST_NOTE_WEEK, getPregnancyWeek, LAST_NOTE_WEEK } from '@/helpers/pregnancy-week';
import { useEnvironment } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { getWeeklyNote } from '@/locale/content';

export function WeeklyCard({ dueDate }: { dueDate: IsoDate }): ReactElement {
    const locale = useLocale();
    const { t, formatDate } = locale;
    const today = useEnvironment((state) => state.today);
    const { week, position } = getPregnancyWeek(dueDate, today);

    const due = t('learn.due', { date: formatDate(dueDate, 'monthDay') });
    const titles = {
        before: t('learn.lookingAhead'),
        within: t('learn.week', { week }),
        after: t('learn.afterLastWeek'),
    };

    return (
        <Card color="accent">
            <View>
                <Text variant="secondary" weight="semibold" color="onAccent">
                    {position === 'within' ? `${t('learn.thisWeek')} · ${due}` : due}
                </Text>
                <Heading variant="figure" color="onAccent">
                    {titles[position]}
                </Heading>
            </View>
            {position === 'before' ? (
                <>
                    <Text weight="semibold" color="onAccent">
                        {t('learn.beforeThirdTrimester')}
                    </Text>
                    <Text weight="semibold" color="onAccent">
                        {t('safety.anyStage')}
                    </Text>
                </>
            ) : (
                <SegmentedProgress
                    filledCount={week - FIRST_NOTE_WEEK + 1}
                    segmentCount={LAST_NOTE_WEEK - FIRST_NOTE_WEEK + 1}
                    fillColor="onAccent"
                    trackColor="onAccentFaint"
                />
            )}
            <Text color="onAccent">{getWeeklyNote(locale, week)}</Text>
            <Separator color="onAccentFaint" />
            <ContactGuidance color="onAccent" />
            {position === 'after' && (
                <Button
                    variant="onAccent"
                    label={t('dueDate.change')}
                    onPress={() => router.navigate('/settings/due-date')}
                />
            )}
        </Card>
    );
}
