import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { IsoDate } from '@/helpers/local-day';

import type { DatePicker, DateRequest, InlineDatePickerProps } from '../types';

interface NativeDates {
    value: Date;
    minimumDate: Date;
    maximumDate: Date;
}

/** The native limits are instants, so they span the whole first and last local day. */
function toNativeDates({ value, minDate, maxDate }: DateRequest): NativeDates {
    return {
        value: dayjs(value).hour(12).toDate(),
        minimumDate: dayjs(minDate).startOf('day').toDate(),
        maximumDate: dayjs(maxDate).endOf('day').toDate(),
    };
}

function toLocalIsoDate(date: Date): IsoDate {
    return dayjs(date).format('YYYY-MM-DD');
}

function SpinnerDatePicker(props: InlineDatePickerProps): ReactElement {
    return (
        <DateTimePicker
            {...toNativeDates(props)}
            mode="date"
            display="spinner"
            locale={props.localeTag}
            themeVariant={props.colorScheme}
            accessibilityLabel={props.label}
            onValueChange={(_event, date) => props.onChange(toLocalIsoDate(date))}
        />
    );
}

function openDialog(request: DateRequest, onPick: (date: IsoDate) => void): void {
    DateTimePickerAndroid.open({
        ...toNativeDates(request),
        mode: 'date',
        onValueChange: (_event, date) => onPick(toLocalIsoDate(date)),
    });
}

export function createDatePicker(): DatePicker {
    return Platform.OS === 'android'
        ? { type: 'dialog', open: openDialog }
        : { type: 'inline', Component: SpinnerDatePicker };
}
