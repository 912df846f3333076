import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useEnvironment } from '@/hooks/use-app';
import { LocaleContext } from '@/hooks/use-locale';
import type { Direction, LanguageCode } from '@/locale/languages';
import { createLocale } from '@/locale/locale';

type LanguageScopeProps = PropsWithChildren<{ language: LanguageCode }>;

/** Sets the text and layout direction of its children at once, whatever the phone's language. */
export function LanguageScope({ language, children }: LanguageScopeProps): ReactElement {
    const regionCode = useEnvironment((state) => state.deviceLocale.regionCode);
    const uses24HourClock = useEnvironment((state) => state.deviceLocale.uses24HourClock);
    const locale = createLocale(language, { regionCode, uses24HourClock });

    return (
        <LocaleContext value={locale}>
            <View style={styles.root(locale.direction)}>{children}</View>
        </LocaleContext>
    );
}

const styles = StyleSheet.create((theme) => ({
    root: (direction: Direction) => ({
        flex: 1,
        direction,
        backgroundColor: theme.colors.background,
    }),
}));
