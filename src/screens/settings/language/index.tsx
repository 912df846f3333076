import type { ReactElement } from 'react';

import { SaveBanner } from '@/components/feedback/save-banner';
import { LanguageList } from '@/components/forms/language-list';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

export function LanguageSettingScreen(): ReactElement {
    const { t } = useLocale();
    const updateSettings = useSettings((state) => state.update);
    return (
        <Screen footer={<SaveBanner />}>
            <Header title={t('settings.language')} />
            <LanguageList onSelect={(language) => updateSettings({ language })} />
        </Screen>
    );
}
