import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { Platform } from 'react-native';

import { createDatePicker } from './date-picker';

// Jest gives tests a copy of process.env. Node applies TZ only when it is set on the original.
const nodeEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
    nodeEnv.TZ = originalTimeZone;
});
afterEach(() => jest.restoreAllMocks());

const REQUEST = { value: '2027-03-22', minDate: '2027-01-11', maxDate: '2027-11-07' };

/** Local noon, the first local millisecond and the last. 2027-11-07 has 25 hours in Los Angeles. */
const NATIVE_DATES = [
    [
        'America/Los_Angeles',
        ['2027-03-22T19:00:00.000Z', '2027-01-11T08:00:00.000Z', '2027-11-08T07:59:59.999Z'],
    ],
    [
        'Pacific/Auckland',
        ['2027-03-21T23:00:00.000Z', '2027-01-10T11:00:00.000Z', '2027-11-07T10:59:59.999Z'],
    ],
];

/** The pickers keep the time of `value`, except that iOS clamps it to a limit. */
const PICKED_INSTANTS = [
    ['America/Los_Angeles', '2027-03-23T19:00:00.000Z', '2027-03-23'],
    ['America/Los_Angeles', '2027-11-08T07:59:59.999Z', '2027-11-07'],
    ['Pacific/Auckland', '2027-03-22T23:00:00.000Z', '2027-03-23'],
    ['Pacific/Auckland', '2027-01-10T11:00:00.000Z', '2027-01-11'],
];

function formatInstants(instants) {
    return instants.map((instant) => new Date(instant).toISOString());
}

describe('on iOS', () => {
    function renderPicker() {
        const { Component } = createDatePicker();
        const onChange = jest.fn();
        render(
            <Component
                {...REQUEST}
                label="Due date"
                localeTag="ar-EG-u-ca-gregory"
                colorScheme="dark"
                onChange={onChange}
            />,
        );
        return { nativeView: screen.getByLabelText('Due date'), onChange };
    }

    test('the native view is a date spinner in the language and theme of the app', () => {
        expect(renderPicker().nativeView.props).toMatchObject({
            mode: 'date',
            displayIOS: 'spinner',
            locale: 'ar-EG-u-ca-gregory',
            themeVariant: 'dark',
        });
    });

    test.each(NATIVE_DATES)('the value and limits are local days in %s', (timeZone, expected) => {
        nodeEnv.TZ = timeZone;

        const { date, minimumDate, maximumDate } = renderPicker().nativeView.props;

        expect(formatInstants([date, minimumDate, maximumDate])).toEqual(expected);
    });

    test.each(PICKED_INSTANTS)(
        'in %s the instant %s is the date %s',
        (timeZone, instant, expected) => {
            nodeEnv.TZ = timeZone;
            const { nativeView, onChange } = renderPicker();

            fireEvent(nativeView, 'change', { nativeEvent: { timestamp: Date.parse(instant) } });

            expect(onChange.mock.calls).toEqual([[expected]]);
        },
    );

    test('a dismissal reports no date', () => {
        const { nativeView, onChange } = renderPicker();

        fireEvent(nativeView, 'pickerDismiss');

        expect(onChange).not.toHaveBeenCalled();
    });
});

describe('on Android', () => {
    function openDialog() {
        jest.replaceProperty(Platform, 'OS', 'android');
        const openSpy = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
        const onPick = jest.fn();
        createDatePicker().open(REQUEST, onPick);
        return { options: openSpy.mock.calls[0][0], onPick };
    }

    test.each(NATIVE_DATES)('the value and limits are local days in %s', (timeZone, expected) => {
        nodeEnv.TZ = timeZone;

        const { value, minimumDate, maximumDate } = openDialog().options;

        expect(formatInstants([value, minimumDate, maximumDate])).toEqual(expected);
    });

    test.each(PICKED_INSTANTS)(
        'in %s the instant %s is the date %s',
        (timeZone, instant, expected) => {
            nodeEnv.TZ = timeZone;
            const { options, onPick } = openDialog();

            options.onValueChange(
                { nativeEvent: { timestamp: Date.parse(instant) } },
                new Date(instant),
            );

            expect(onPick.mock.calls).toEqual([[expected]]);
        },
    );

    test('the dialog has no onChange handler, which the library also calls on Cancel', () => {
        expect(openDialog().options).not.toHaveProperty('onChange');
    });
});
