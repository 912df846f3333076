import { useState, type ReactElement, type RefObject } from 'react';
import type { View } from 'react-native';

import { clamp } from '@/helpers/clamp';
import { toEpochDay, toIsoDate, type IsoDate } from '@/helpers/local-day';
import { getSelectableDueDates } from '@/helpers/pregnancy-week';
import { useEnvironment, useServices, useSettings } from '@/hooks/use-app';
import { useFocusReturn } from '@/hooks/use-screen-reader';

import { DueDateDialog } from './due-date-dialog';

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
