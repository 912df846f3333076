import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UrgentLink } from '@/components/buttons/urgent-link';
import { ContactGuidance } from '@/components/counts/contact-guidance';
import { NotFound } from '@/components/feedback/not-found';
import { Card } from '@/components/layout/card';
import { Group } from '@/components/layout/group';
import { GroupRow } from '@/components/layout/group-row';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { Separator } from '@/components/layout/separator';
import { Heading } from '@/components/primitives/heading';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ARTICLES, type ArticleId } from '@/constants/articles';
import { useLocale } from '@/hooks/use-locale';
import { getArticleText } from '@/locale/content';

import { CategoryArtwork } from './components/category-artwork';

function NextArticle({ id }: { id: ArticleId }): ReactElement {
    const locale = useLocale();
    const { title, summary } = getArticleText(locale, id);
    return (
        <Section title={locale.t('learn.nextArticle')}>
            <Group>
                <GroupRow
                    title={title}
                    subtitle={summary}
                    onPress={() => router.replace(`/articles/${id}`)}
                />
            </Group>
        </Section>
    );
}

export function ArticleScreen(): ReactElement {
    const locale = useLocale();
    const { id } = useLocalSearchParams<{ id: string }>();
    const index = ARTICLES.findIndex((candidate) => candidate.id === id);
    const [article, nextArticle] = [ARTICLES[index], ARTICLES[index + 1]];
    if (!article) return <NotFound />;
    const { title, summary, sections, keyPoint } = getArticleText(locale, article.id);

    return (
        <Screen footer={<UrgentLink />}>
            <Header title={locale.t(`learn.categories.${article.category}`)} />
            <ScrollContent>
                <CategoryArtwork category={article.category} />
                <Column gap={2}>
                    <Heading variant="figure">{title}</Heading>
                    <Text variant="subhead" weight="regular" color="textMuted">
                        {summary}
                    </Text>
                </Column>
                {sections.map(({ heading, body }) => (
                    <Column key={heading} gap={1}>
                        <Heading>{heading}</Heading>
                        <Text variant="reading">{body}</Text>
                    </Column>
                ))}
                <Card color="accent">
                    <Heading variant="secondary" weight="semibold" color="onAccent">
                        {locale.t('learn.keyPoint')}
                    </Heading>
                    <Text variant="subhead" color="onAccent">
                        {keyPoint}
                    </Text>
                    <Separator color="onAccentFaint" />
                    <ContactGuidance color="onAccent" />
                </Card>
                {nextArticle && <NextArticle id={nextArticle.id} />}
            </ScrollContent>
        </Screen>
    );
}
