import { useState, type ComponentType, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useEnvironment, useServices, useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { useFocusReturn } from '@/hooks/use-screen-reader';
import { clamp } from '@/helpers/clamp';
import { toEpochDay, toIsoDate, type IsoDate } from '@/helpers/local-day';
import { getSelectableDueDates } from '@/helpers/pregnancy-week';
import type { DateRequest, InlineDatePickerProps } from '@/services/types';

import { Message } from '../feedback/message';
import { Dialog } from '../overlays/dialog';

interface DueDateDialogProps {
    Picker: ComponentType<InlineDatePickerProps>;
    request: DateRequest;
    onSave: (date: IsoDate) => void;
    onCancel: () => void;
}

function DueDateDialog({ Picker, request, onSave, onCancel }: DueDateDialogProps): ReactElement {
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

interface DueDatePicker {
    open: () => void;
    /** For the control that calls `open`. */
    triggerRef: RefObject<View | null>;
    /** For the `dialog` slot of the Screen. */
    dialog: ReactElement | null;
}

/** Stores the due date only when the user confirms one. */
export function useDueDatePicker(): DueDatePicker {
    const { datePicker } = useServices();
    const today = useEnvironment((state) => state.today);
    const dueDate = useSettings((state) => state.dueDate);
    const updateSettings = useSettings((state) => state.update);
    const [isOpen, setIsOpen] = useState(false);
    const triggerRef = useFocusReturn<View>(isOpen);

    const { firstDay, lastDay } = getSelectableDueDates(today);
    const request = {
        value: toIsoDate(clamp(dueDate ? toEpochDay(dueDate) : today, firstDay, lastDay)),
        minDate: toIsoDate(firstDay),
        maxDate: toIsoDate(lastDay),
    };

    function saveDueDate(date: IsoDate): void {
        updateSettings({ dueDate: date });
        setIsOpen(false);
    }

    if (datePicker.type === 'dialog') {
        return { open: () => datePicker.open(request, saveDueDate), triggerRef, dialog: null };
    }
    const dialog = (
        <DueDateDialog
            Picker={datePicker.Component}
            request={request}
            onSave={saveDueDate}
            onCancel={() => setIsOpen(false)}
        />
    );
    return { open: () => setIsOpen(true), triggerRef, dialog: isOpen ? dialog : null };
}

const styles = StyleSheet.create((theme) => ({
    picker: { alignItems: 'center', paddingVertical: theme.space(2) },
}));
