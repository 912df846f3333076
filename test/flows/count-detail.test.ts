import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
    getHistoryRows,
    launchOnNewDevice,
    press,
    relaunchApp,
    tapBump,
    typeText,
} from '@test/support/app';
import { createCountAt } from '@test/support/counts';

const count = createCountAt('2027-01-11T08:00Z', 24);
const olderCount = createCountAt('2027-01-09T08:00Z', 15);

async function openDetail() {
    const device = await launchOnNewDevice({ counts: [count, olderCount], url: '/history' });
    await press(/^Today/);
    return device;
}

const selectColumn = (device, column) =>
    device.selectRows(`SELECT ${column} FROM counts WHERE id = '${count.id}'`)[0][0];

test('lists each kick with its clock time and elapsed time', async () => {
    await openDetail();
    expect(screen.getAllByLabelText(/^Kick \d+ at/)).toHaveLength(10);
    expect(screen.getByLabelText('Kick 10 at 8:24:00 AM, elapsed time 24:00')).toBeVisible();
});

describe('the note', () => {
    test('is saved as it is typed, and survives a kill', async () => {
        const device = await openDetail();
        await typeText('Note', 'Mostly rolls');
        await relaunchApp(device, 0, `/counts/${count.id}`);
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mostly rolls');
    });

    test('is marked in the list after going back', async () => {
        await openDetail();
        await typeText('Note', 'Mostly rolls');
        await press('Back');
        expect(getHistoryRows()[0]).toMatch(/Has a note$/);
    });

    test('is stored as null when blank', async () => {
        const device = await openDetail();
        await typeText('Note', 'x');
        await typeText('Note', ' \n ');
        expect(selectColumn(device, 'note')).toBeNull();
    });

    test('shows its length against the limit of 500', async () => {
        await openDetail();
        await typeText('Note', 'Rolls');
        expect(screen.getByText('5 of 500')).toBeVisible();
        expect(screen.getByLabelText('Note')).toHaveProp('maxLength', 500);
    });

    test('keeps its text after a failed write, also across leaving the screen', async () => {
        const device = await openDetail();
        device.setWritesFailing(true);
        await typeText('Note', 'Mostly rolls');
        await press('Back');
        await press(/^Today/);
        expect(screen.getByText('Could not save, try again')).toBeVisible();
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mostly rolls');
    });

    test('is saved by Retry after a failed write', async () => {
        const device = await openDetail();
        device.setWritesFailing(true);
        await typeText('Note', 'Mostly rolls');
        device.setWritesFailing(false);
        await press('Retry');
        expect(selectColumn(device, 'note')).toBe('Mostly rolls');
    });
});

test('a note saved by Retry is shown while the result card of its count is open', async () => {
    const device = await launchOnNewDevice();
    await tapBump(10);
    await press('History');
    await press(/^Today/);
    device.setWritesFailing(true);
    await typeText('Note', 'Mostly rolls');
    await press('Back');
    device.setWritesFailing(false);
    await press('Retry');
    await press(/^Today/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mostly rolls');
});

test('two quick presses of Back go back once', async () => {
    await openDetail();
    const backButton = screen.getByRole('button', { name: 'Back' });
    act(() => {
        fireEvent.press(backButton);
        fireEvent.press(backButton);
    });
    expect(screen).toHavePathname('/history');
});

describe('how the movements felt', () => {
    test('is saved when chosen', async () => {
        const device = await openDetail();
        await press('Gentle', 'radio');
        expect(selectColumn(device, 'strength')).toBe('gentle');
    });

    test('is unanswered again when chosen twice', async () => {
        const device = await openDetail();
        await press('Gentle', 'radio');
        await press('Gentle', 'radio');
        expect(selectColumn(device, 'strength')).toBeNull();
    });
});

describe('Delete', () => {
    test('removes a count with a note from the list and the chart', async () => {
        await openDetail();
        await typeText('Note', 'Mostly rolls');
        await press('Delete count');
        await press('Delete');
        expect(getHistoryRows()).toEqual(['Sat, Jan 9, 8:00 AM, 10 kicks, Completed, 15 min']);
        expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
            text: 'Sat, Jan 9. Shortest: 15 min',
        });
    });

    test('then Cancel keeps the count', async () => {
        const device = await openDetail();
        await press('Delete count');
        await press('Cancel');
        expect(selectColumn(device, 'status')).toBe('completed');
    });

    test('says so when it fails', async () => {
        const device = await openDetail();
        device.setWritesFailing(true);
        await press('Delete count');
        await press('Delete');
        expect(screen.getByText('Could not save, try again')).toBeVisible();
    });

    test('leaves the Urgent link reachable while it asks', async () => {
        await openDetail();
        await press('Delete count');
        expect(screen.getByRole('link', { name: 'Movements feel reduced?' })).toBeVisible();
    });
});
