import { screen } from 'expo-router/testing-library';

import { launchOnNewDevice, press, tapBump } from '@test/support/app';
import { createDailyCounts } from '@test/support/counts';
import { ONBOARDED_SETTINGS } from '@test/support/device';

const URGENT_LINK = 'Movements feel reduced?';
const URGENT_TITLE = 'Contact your obstetrician, midwife or labor and delivery unit now.';
const CONTACT_GUIDANCE =
    'A count cannot tell how your baby is doing. If movements feel reduced, weaker or different, contact your obstetrician, midwife or labor and delivery unit now, whatever the count shows.';
const SETTINGS = { ...ONBOARDED_SETTINGS, dueDate: '2027-03-22', careTeamPhone: '+442079460000' };
const counts = createDailyCounts([20]);

describe('Urgent', () => {
    test('opens from Count with no figures, even with a saved number', async () => {
        await launchOnNewDevice({ settings: SETTINGS });
        await tapBump(3);
        await press(URGENT_LINK, 'link');
        expect(screen.getByRole('heading', { name: URGENT_TITLE })).toBeVisible();
        expect(screen.queryAllByText(/\d/)).toEqual([]);
    });

    test.each([
        ['History', '/history'],
        ['Count detail', `/counts/${counts[0].id}`],
        ['Learn', '/learn'],
        ['Article', '/articles/how-to-count'],
    ])('opens from %s', async (_name, url) => {
        await launchOnNewDevice({ counts, url });
        await press(URGENT_LINK, 'link');
        expect(screen).toHavePathname('/urgent');
    });

    test('opens from Welcome', async () => {
        await launchOnNewDevice({ settings: { language: 'en' } });
        await press(URGENT_LINK, 'link');
        expect(screen.getByText(URGENT_TITLE)).toBeVisible();
    });

    test('opens while the Stop confirmation is shown', async () => {
        await launchOnNewDevice();
        await tapBump(1);
        await press('Stop');
        await press(URGENT_LINK, 'link');
        expect(screen.getByText(URGENT_TITLE)).toBeVisible();
    });

    test('opened by a link before onboarding, closes to the language picker', async () => {
        await launchOnNewDevice({ settings: {}, url: '/urgent' });
        await press('Close');
        expect(screen).toHavePathname('/language');
    });

    test('has no call button without a saved number', async () => {
        await launchOnNewDevice({ url: '/urgent' });
        expect(screen.queryByRole('button', { name: 'Call your care team' })).toBeNull();
    });

    test('calls the saved number', async () => {
        const device = await launchOnNewDevice({ settings: SETTINGS, url: '/urgent' });
        await press('Call your care team');
        expect(device.services.dialNumber).toHaveBeenCalledWith('+442079460000');
    });

    test('shows the number if the device cannot call', async () => {
        const device = await launchOnNewDevice({ settings: SETTINGS, url: '/urgent' });
        device.services.dialNumber.mockRejectedValue(new Error('No handler for tel:'));
        await press('Call your care team');
        expect(screen.getByText(/could not start the call/)).toBeVisible();
        expect(screen.getByText('+442079460000')).toBeVisible();
    });
});

describe('the contact guidance', () => {
    test.each([
        ['Count detail', `/counts/${counts[0].id}`],
        ['the weekly note', '/learn'],
        ['an article', '/articles/myth-cold-drink'],
    ])('is on %s', async (_name, url) => {
        await launchOnNewDevice({ settings: SETTINGS, counts, url });
        expect(screen.getByText(CONTACT_GUIDANCE)).toBeVisible();
    });

    test('is on the result card', async () => {
        await launchOnNewDevice();
        await tapBump(10);
        expect(screen.getByText(CONTACT_GUIDANCE)).toBeVisible();
    });

    test('is in the Stop confirmation', async () => {
        await launchOnNewDevice();
        await tapBump(1);
        await press('Stop');
        expect(screen.getByText(CONTACT_GUIDANCE)).toBeVisible();
    });
});
