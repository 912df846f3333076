import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';
import { toEpochDay, type IsoDate } from '@/helpers/local-day';
import type { DateRequest, InlineDatePickerProps } from '@/services/types';

import { Message } from '../feedback/message';
import { Dialog } from '../overlays/dialog';

interface DueDateDialogProps {
    Picker: ComponentType<InlineDatePickerProps>;
    request: DateRequest;
    onSave: (date: IsoDate) => void;
    onCancel: () => void;
}

export function DueDateDialog({
    Picker,
    request,
    onSave,
    onCancel,
}: DueDateDialogProps): ReactElement {
    const { t, formatDay, localeTag } = useLocale();
    const { rt } = useUnistyles();
    const [value, setValue] = useState(request.value);
    const [firstDay, lastDay] = [toEpochDay(request.minDate), toEpochDay(request.maxDate)];
    const isInRange = toEpochDay(value) >= firstDay && toEpochDay(value) <= lastDay;
    const limits = { start: formatDay(firstDay, 'medium'), end: formatDay(lastDay, 'medium') };

    return (
        <Dialog
            title={t('dueDate.title')}
            onDismiss={onCancel}
            confirm={{
                label: t('common.save'),
                isDisabled: !isInRange,
                onPress: () => onSave(value),
            }}
        >
            <View style={styles.picker}>
                <Picker
                    {...request}
                    value={value}
                    label={t('dueDate.title')}
                    localeTag={localeTag}
                    colorScheme={rt.themeName ?? 'light'}
                    onChange={setValue}
                />
            </View>
            {!isInRange && <Message text={t('dueDate.outOfRange', limits)} />}
        </Dialog>
    );
}

const styles = StyleSheet.create((theme) => ({
    picker: { alignItems: 'center', paddingVertical: theme.space(2) },
}));
