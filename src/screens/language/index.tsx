import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { LanguageList } from '@/components/forms/language-list';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { LanguageScope } from '@/components/providers/language-scope';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import type { LanguageCode } from '@/locale/languages';

function LanguagePicker({ onSelect }: { onSelect: (code: LanguageCode) => void }): ReactElement {
    const { t, language } = useLocale();
    const updateSettings = useSettings((state) => state.update);
    return (
        <Screen
            footer={
                <Button label={t('common.save')} onPress={() => updateSettings({ language })} />
            }
        >
            <View style={styles.title}>
                <PageTitle title={t('languagePicker.title')} />
            </View>
            <LanguageList onSelect={onSelect} />
        </Screen>
    );
}

/** The first screen. It starts in the device's language and follows the selection. */
export function LanguageScreen(): ReactElement {
    const [selectedLanguage, setSelectedLanguage] = useState(useLocale().language);
    return (
        <LanguageScope language={selectedLanguage}>
            <LanguagePicker onSelect={setSelectedLanguage} />
        </LanguageScope>
    );
}

const styles = StyleSheet.create((theme) => ({
    title: {
        paddingTop: theme.space(4),
        paddingBottom: theme.space(1),
        paddingHorizontal: theme.space(4),
    },
}));
