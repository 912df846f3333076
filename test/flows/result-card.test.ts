import { screen } from 'expo-router/testing-library';

import { launchOnNewDevice, press, resumeAfter, tapBump } from '@test/support/app';
import { createDailyCounts } from '@test/support/counts';

async function completeCountAfter(earlierDurationsMin, durationMin) {
    await launchOnNewDevice({ counts: createDailyCounts(earlierDurationsMin) });
    await tapBump(9);
    await resumeAfter(durationMin * 60_000 - 100);
    await tapBump(1);
}

test('the fourth completed count has no range', async () => {
    await completeCountAfter([12, 15, 18], 20);
    expect(screen.getByText('10 kicks in 20 min.')).toBeVisible();
    expect(screen.queryByText(/usual range/)).toBeNull();
});

test('the fifth completed count shows the minimum to the maximum, itself included', async () => {
    await completeCountAfter([12, 15, 18, 20], 95);
    expect(screen.getByText('Your usual range is 12–95 min.')).toBeVisible();
    expect(screen.getByText('From your last 5 completed counts, with this one.')).toBeVisible();
});

test('ten counts of 10 to 55 min show the trimmed range on the newest count', async () => {
    await launchOnNewDevice({
        counts: createDailyCounts([10, 15, 20, 25, 30, 35, 40, 45, 50, 55]),
        url: '/history',
    });
    await press(/^Yesterday/);
    expect(screen.getByText('Your usual range is 15–50 min.')).toBeVisible();
});

test('an older count shows the range as of that count', async () => {
    const counts = createDailyCounts([10, 15, 20, 25, 30, 90]);
    await launchOnNewDevice({ counts, url: `/counts/${counts[4].id}` });
    expect(screen.getByText('Your usual range is 10–30 min.')).toBeVisible();
});

test('equal bounds show one value', async () => {
    await launchOnNewDevice({ counts: createDailyCounts([15, 15, 15, 15, 15]), url: '/history' });
    await press(/^Yesterday/);
    expect(screen.getByText('Your usual range is 15 min.')).toBeVisible();
});

test("Add note opens the count's note, ready for typing", async () => {
    await completeCountAfter([], 20);
    await press('Add note');
    expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', true);
});

test('the card closes when its count is deleted from History', async () => {
    await completeCountAfter([], 20);
    await press('History');
    await press(/^Today/);
    await press('Delete count');
    await press('Delete');
    await press('Count');
    expect(screen.getByText('Tap when you feel a movement')).toBeVisible();
});

test.each([
    [29, 'Record kick, 10 so far'],
    [31, 'Record kick, 1 so far'],
])('a tap on returning %i min after the result leaves "%s"', async (minutes, expectedName) => {
    await completeCountAfter([], 20);
    await resumeAfter(minutes * 60_000);
    await tapBump(1);
    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});
