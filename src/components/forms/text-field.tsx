import type { ReactElement, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';
import { LANGUAGES, type LanguageCode } from '@/locale/languages';
import { getFontStyle, TYPE_STYLES } from '@/theme/typography';

import { Section } from '../layout/section';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'children'> {
    label: string;
    /** Shown inside the field, under the text. */
    counter?: ReactNode;
}

export function TextField({ label, counter, ...props }: TextFieldProps): ReactElement {
    const { theme, rt } = useUnistyles();
    const { language } = useLocale();

    return (
        <Section title={label}>
            <View style={styles.field}>
                <TextInput
                    aria-label={label}
                    keyboardAppearance={rt.themeName}
                    maxFontSizeMultiplier={TYPE_STYLES.body.maxFontScale}
                    placeholderTextColor={theme.colors.textMuted}
                    style={styles.input(language, props.multiline === true)}
                    {...props}
                />
                {counter}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: {
        borderWidth: 1,
        borderColor: theme.colors.border,
        borderRadius: theme.size.button / 2,
        backgroundColor: theme.colors.surface,
    },
    input: (language: LanguageCode, isMultiline: boolean) => ({
        ...getFontStyle('body', undefined, LANGUAGES[language]),
        minHeight: isMultiline ? 104 : theme.size.button,
        // A longer note scrolls inside the field, so the caret stays above the keyboard.
        maxHeight: 168,
        paddingVertical: theme.space(isMultiline ? 4 : 2),
        paddingHorizontal: theme.space(5),
        // Unlike in Text, `left` and `right` are physical edges here.
        textAlign: LANGUAGES[language].direction === 'rtl' ? 'right' : 'left',
        textAlignVertical: isMultiline ? 'top' : 'center',
        color: theme.colors.text,
    }),
}));
