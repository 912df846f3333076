import { screen } from 'expo-router/testing-library';

import { launchApp, launchOnNewDevice, press, resumeAfter } from '@test/support/app';
import { createTestDevice, ONBOARDED_SETTINGS } from '@test/support/device';

const openLearn = (dueDate) =>
    launchOnNewDevice({ settings: { ...ONBOARDED_SETTINGS, dueDate }, url: '/learn' });

test('a due date in 70 days shows week 30 and its note', async () => {
    await openLearn('2027-03-22');
    expect(screen.getByRole('heading', { name: 'Week 30' })).toBeVisible();
    expect(screen.getByText(/^Your baby’s eyes may open wide now/)).toBeVisible();
});

test.each(['00:05', '23:55'])('the week is the same at %s in Auckland', async (time) => {
    jest.setSystemTime(Date.parse(`2027-01-11T${time}+13:00`));
    const device = await createTestDevice({
        settings: { ...ONBOARDED_SETTINGS, dueDate: '2027-03-22' },
    });
    device.tzOffsetMin = 780;
    await launchApp(device, '/learn');
    expect(screen.getByRole('heading', { name: 'Week 30' })).toBeVisible();
});

test('the week moves on overnight', async () => {
    await openLearn('2027-03-16');
    await resumeAfter(12 * 3_600_000);
    expect(screen.getByRole('heading', { name: 'Week 31' })).toBeVisible();
});

test('without a due date, a prompt leads to the due date setting', async () => {
    await openLearn(null);
    await press('Add due date');
    expect(screen).toHavePathname('/settings/due-date');
});

test('a due date in 140 days looks ahead, and does not say that this is week 28', async () => {
    await openLearn('2027-05-31');
    expect(screen.getByRole('heading', { name: 'Looking ahead to week 28' })).toBeVisible();
    expect(screen.getByText('Counting usually begins in the third trimester.')).toBeVisible();
    expect(screen.getByText(/^At any stage, contact your care team/)).toBeVisible();
    expect(screen.queryByText(/This week/)).toBeNull();
});

test('a due date 60 days past shows the week-42 note and a way to change the date', async () => {
    await openLearn('2026-11-12');
    expect(screen.getByText(/^From week 42/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Change due date' })).toBeVisible();
});

test('an article opens from the list', async () => {
    await openLearn(null);
    await press(/^When to call/);
    expect(screen.getByRole('heading', { name: 'Call emergency services' })).toBeVisible();
});

test('an article leads to the next', async () => {
    await launchOnNewDevice({ url: '/articles/how-to-count' });
    await press(/^What counts as a movement/);
    expect(screen).toHavePathname('/articles/what-counts');
});

test('the last article has no next article', async () => {
    await launchOnNewDevice({ url: '/articles/myth-calling-again' });
    expect(screen.getByRole('heading', { name: /^Myth: Calling again/ })).toBeVisible();
    expect(screen.queryByText('Next article')).toBeNull();
});
