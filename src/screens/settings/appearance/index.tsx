import type { ReactElement } from 'react';

import { SaveBanner } from '@/components/feedback/save-banner';
import { RadioRow } from '@/components/forms/radio-row';
import { Group } from '@/components/layout/group';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { APPEARANCES } from '@/constants/appearance';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

export function AppearanceScreen(): ReactElement {
    const { t } = useLocale();
    const selectedAppearance = useSettings((state) => state.appearance);
    const updateSettings = useSettings((state) => state.update);

    return (
        <Screen footer={<SaveBanner />}>
            <Header title={t('appearance.title')} />
            <ScrollContent>
                <Section footnote={t('appearance.explanation')}>
                    <Group role="radiogroup" aria-label={t('appearance.title')}>
                        {APPEARANCES.map((appearance) => (
                            <RadioRow
                                key={appearance}
                                label={t(`appearance.${appearance}`)}
                                isSelected={appearance === selectedAppearance}
                                onPress={() => updateSettings({ appearance })}
                            />
                        ))}
                    </Group>
                </Section>
            </ScrollContent>
        </Screen>
    );
}
