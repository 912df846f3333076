import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useLocale } from '@/hooks/use-locale';

export function DueDatePrompt(): ReactElement {
    const { t } = useLocale();
    return (
        <Card color="accent">
            <Heading variant="figure" color="onAccent">
                {t('learn.promptTitle')}
            </Heading>
            <Text color="onAccent">{t('learn.promptBody')}</Text>
            <Button
                variant="onAccent"
                icon="calendar"
                label={t('dueDate.add')}
                onPress={() => router.navigate('/settings/due-date')}
            />
        </Card>
    );
}
