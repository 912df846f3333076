import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { SegmentedControl } from '@/components/forms/segmented-control';
import { TextField } from '@/components/forms/text-field';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { MAX_NOTE_LENGTH, STRENGTHS, type Strength } from '@/constants/count';
import { normalizeNote, type EndedCount } from '@/helpers/count';
import { useObservations } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

interface ObservationsFormProps {
    count: EndedCount;
    autoFocus: boolean;
    onEditingChange: (isEditing: boolean) => void;
}

/** The note and the strength, saved on every change. */
export function ObservationsForm(props: ObservationsFormProps): ReactElement {
    const { count, autoFocus, onEditingChange } = props;
    const { t } = useLocale();
    const saveObservations = useObservations((state) => state.save);
    const initial = useObservations((state) => state.unsaved[count.id]) ?? count;
    const [text, setText] = useState(initial.note ?? '');
    const [strength, setStrength] = useState(initial.strength);

    function changeObservations(nextText: string, nextStrength: Strength | null): void {
        setText(nextText);
        setStrength(nextStrength);
        saveObservations(count.id, { note: normalizeNote(nextText), strength: nextStrength });
    }

    return (
        <Column gap={5}>
            <TextField
                label={t('detail.note')}
                placeholder={t('detail.notePlaceholder')}
                value={text}
                multiline
                maxLength={MAX_NOTE_LENGTH}
                autoFocus={autoFocus}
                onChangeText={(nextText) => changeObservations(nextText, strength)}
                onFocus={() => onEditingChange(true)}
                onBlur={() => onEditingChange(false)}
                counter={
                    <Text variant="caption" color="textMuted" align="end" style={styles.counter}>
                        {t('detail.noteLength', { length: text.length, max: MAX_NOTE_LENGTH })}
                    </Text>
                }
            />
            <Section title={t('detail.strength')} footnote={t('detail.strengthHint')}>
                <SegmentedControl
                    label={t('detail.strength')}
                    values={STRENGTHS}
                    selectedValue={strength}
                    getLabel={(value) => t(`strength.${value}`)}
                    onSelect={(value) =>
                        changeObservations(text, value === strength ? null : value)
                    }
                />
            </Section>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    counter: { paddingHorizontal: theme.space(5), paddingBottom: theme.space(3) },
}));
