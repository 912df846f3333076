import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UrgentLink } from '@/components/buttons/urgent-link';
import { Group } from '@/components/layout/group';
import { GroupRow } from '@/components/layout/group-row';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { ARTICLE_CATEGORIES, ARTICLES } from '@/constants/articles';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { getArticleText } from '@/locale/content';

import { DueDatePrompt } from './components/due-date-prompt';
import { WeeklyCard } from './components/weekly-card';

export function LearnScreen(): ReactElement {
    const locale = useLocale();
    const dueDate = useSettings((state) => state.dueDate);

    return (
        <Screen omitInset="bottom" footer={<UrgentLink />}>
            <ScrollContent>
                <PageTitle title={locale.t('tabs.learn')} />
                {dueDate ? <WeeklyCard dueDate={dueDate} /> : <DueDatePrompt />}
                {ARTICLE_CATEGORIES.map((category) => (
                    <Section key={category} title={locale.t(`learn.categories.${category}`)}>
                        <Group>
                            {ARTICLES.filter((article) => article.category === category).map(
                                ({ id }) => {
                                    const { title, summary } = getArticleText(locale, id);
                                    return (
                                        <GroupRow
                                            key={id}
                                            title={title}
                                            subtitle={summary}
                                            onPress={() => router.navigate(`/articles/${id}`)}
                                        />
                                    );
                                },
                            )}
                        </Group>
                    </Section>
                ))}
            </ScrollContent>
        </Screen>
    );
}
