import { expect } from '@playwright/test';

import { serializeBackup } from '@/helpers/backup';

import { createSampleHistory } from '../../dev/samples/counts';
import { openCount, passLanguagePicker, waitForText } from './steps';

const PHONE = '+442079460000';

function createBackupText() {
    const createdAt = Date.UTC(2027, 0, 10);
    const settings = {
        dueDate: '2027-03-22',
        careTeamPhone: PHONE,
        hapticsOn: true,
        appearance: 'dark',
    };
    return serializeBackup({ createdAt, settings, counts: createSampleHistory(31, createdAt) });
}

/**
 * Every screen and state: the path, the scenario parameters, the steps that reach it, and the key
 * of a text that proves it was reached.
 */
export const STATES = {
    language: {
        scenario: 'first-launch',
        act: (preview) =>
            preview.page
                .getByRole('radio', { name: preview.locale.nativeName, exact: true })
                .click(),
        expectedKey: 'languagePicker.title',
    },
    welcome: {
        scenario: 'first-launch',
        act: passLanguagePicker,
        expectedKey: 'safety.disclaimer',
    },
    'welcome-date-picker': {
        scenario: 'first-launch',
        async act(preview) {
            await passLanguagePicker(preview);
            await preview.page
                .getByRole('button', { name: preview.locale.t('dueDate.title') })
                .click();
        },
        expectedKey: 'common.cancel',
    },
    'count-idle': { scenario: 'no-counts', expectedKey: 'count.idleTitle' },
    'count-active': { scenario: 'active-count', expectedKey: 'count.undo' },
    'count-stop-confirmation': {
        scenario: 'active-count',
        act: (preview) => preview.press('count.stop'),
        expectedKey: 'count.stopTitle',
    },
    'count-completed-with-range': {
        scenario: 'active-count',
        async act(preview) {
            await preview.advanceClock(11.3);
            await preview.tapBump(4);
            const basis = preview.locale.t('result.rangeBasis', { count: 10 });
            await expect(preview.page.getByText(basis)).toBeAttached();
        },
        expectedKey: 'count.addNote',
    },
    'count-completed': {
        scenario: 'no-counts',
        act: (preview) => preview.tapBump(10),
        expectedKey: 'count.addNote',
    },
    'count-stopped': {
        scenario: 'active-count',
        async act(preview) {
            await preview.press('count.stop');
            await preview.press('count.confirmStop');
        },
        expectedKey: 'result.stopped',
    },
    'count-auto-stop-idle': { scenario: 'auto-stopped', expectedKey: 'count.idleTitle' },
    'count-auto-stop-active': {
        scenario: 'auto-stopped',
        act: (preview) => preview.tapBump(2),
        expectedKey: 'count.ofTarget',
    },
    'count-save-failure': {
        scenario: 'active-count',
        fault: 'write',
        act: (preview) => preview.tapBump(1),
        expectedKey: 'common.saveFailed',
    },
    'count-completed-save-failure': {
        scenario: 'active-count',
        fault: 'write',
        act: (preview) => preview.tapBump(4),
        expectedKey: 'count.addNote',
    },
    urgent: { path: '/urgent', scenario: 'no-counts', expectedKey: 'safety.urgent.title' },
    'urgent-with-phone': {
        path: '/urgent',
        scenario: 'no-counts',
        phone: PHONE,
        expectedKey: 'safety.urgent.call',
    },
    'urgent-call-failure': {
        path: '/urgent',
        scenario: 'no-counts',
        phone: PHONE,
        fault: 'call',
        act: (preview) => preview.press('safety.urgent.call'),
        expectedKey: 'safety.urgent.callFailed',
    },
    history: { path: '/history', scenario: 'pregnancy', expectedKey: 'range.title' },
    'history-empty': { path: '/history', scenario: 'no-counts', expectedKey: 'history.emptyTitle' },
    'history-one-count': {
        path: '/history',
        scenario: 'one-count',
        expectedKey: 'history.last28Days',
    },
    'history-only-stopped': {
        path: '/history',
        scenario: 'only-stopped',
        expectedKey: 'history.last28Days',
    },
    'history-auto-stopped': {
        path: '/history',
        scenario: 'auto-stopped',
        expectedKey: 'status.autoStopped',
    },
    'history-nothing-recent': {
        path: '/history',
        scenario: 'old-counts',
        expectedKey: 'history.noRecentCounts',
    },
    'history-read-error': {
        scenario: 'no-counts',
        fault: 'read',
        act: (preview) => preview.press('tabs.history', 'tab'),
        expectedKey: 'errors.readTitle',
    },
    detail: {
        path: '/history',
        scenario: 'pregnancy',
        act: (preview) => openCount(preview, 'completed'),
        expectedKey: 'detail.strength',
    },
    'detail-stopped': {
        path: '/history',
        scenario: 'three-counts',
        act: (preview) => openCount(preview, 'stopped'),
        expectedKey: 'result.stopped',
    },
    'detail-delete-confirmation': {
        path: '/history',
        scenario: 'one-count',
        async act(preview) {
            await openCount(preview, 'completed');
            await preview.press('detail.delete');
        },
        expectedKey: 'detail.deleteTitle',
    },
    export: { path: '/export', scenario: 'pregnancy', expectedKey: 'chart.caption' },
    'export-empty': { path: '/export', scenario: 'no-counts', expectedKey: 'export.emptyHint' },
    'export-failure': {
        path: '/export',
        scenario: 'three-counts',
        fault: 'print',
        act: (preview) => preview.press('export.share'),
        expectedKey: 'export.failed',
    },
    learn: { path: '/learn', scenario: 'no-counts', expectedKey: 'learn.thisWeek' },
    'learn-no-due-date': {
        path: '/learn',
        scenario: 'no-counts',
        dueInDays: 'none',
        expectedKey: 'dueDate.add',
    },
    'learn-before-week-28': {
        path: '/learn',
        scenario: 'no-counts',
        dueInDays: 140,
        expectedKey: 'learn.lookingAhead',
    },
    'learn-after-week-42': {
        path: '/learn',
        scenario: 'no-counts',
        dueInDays: -60,
        expectedKey: 'dueDate.change',
    },
    'article-basics': {
        path: '/articles/how-to-count',
        scenario: 'no-counts',
        expectedKey: 'learn.keyPoint',
    },
    'article-placenta': {
        path: '/articles/anterior-placenta',
        scenario: 'no-counts',
        expectedKey: 'learn.keyPoint',
    },
    'article-myths': {
        path: '/articles/myth-calling-again',
        scenario: 'no-counts',
        expectedKey: 'learn.keyPoint',
    },
    settings: {
        path: '/settings',
        scenario: 'no-counts',
        phone: PHONE,
        expectedKey: 'settings.haptics',
    },
    'settings-due-date': {
        path: '/settings/due-date',
        scenario: 'no-counts',
        expectedKey: 'dueDate.clear',
    },
    'settings-phone': {
        path: '/settings/phone',
        scenario: 'no-counts',
        phone: PHONE,
        expectedKey: 'phone.remove',
    },
    'settings-phone-error': {
        path: '/settings/phone',
        scenario: 'no-counts',
        async act(preview) {
            await preview.page.getByRole('textbox').fill('020 7946 + 12');
            await preview.press('common.save');
        },
        expectedKey: 'phone.errors.misplacedPlus',
    },
    'settings-phone-unsaved': {
        path: '/settings',
        scenario: 'no-counts',
        async act(preview) {
            await preview.page
                .getByRole('button', { name: preview.locale.t('phone.title') })
                .click();
            await preview.page.getByRole('textbox').fill('020 7946 0000');
            await preview.press('common.back');
        },
        expectedKey: 'phone.discardTitle',
    },
    'settings-language': {
        path: '/settings/language',
        scenario: 'no-counts',
        expectedKey: 'settings.language',
    },
    'settings-appearance': {
        path: '/settings/appearance',
        scenario: 'no-counts',
        expectedKey: 'appearance.dark',
    },
    'settings-backup': {
        path: '/settings/backup',
        scenario: 'no-counts',
        expectedKey: 'backup.save',
    },
    'settings-restore-preview': {
        path: '/settings/backup',
        scenario: 'no-counts',
        act: (preview) => preview.pickFile(createBackupText()),
        expectedKey: 'backup.previewNewCounts',
    },
    'settings-restore-error': {
        path: '/settings/backup',
        scenario: 'no-counts',
        act: (preview) => preview.pickFile('{}'),
        expectedKey: 'backup.errors.wrongFile',
    },
    'settings-delete-all': {
        path: '/settings/delete',
        scenario: 'no-counts',
        expectedKey: 'deleteAll.heading',
    },
    'settings-about': {
        path: '/settings/about',
        scenario: 'no-counts',
        expectedKey: 'safety.twins',
    },
    'database-error': { scenario: 'newer-database', expectedKey: 'errors.newerVersion' },
    crash: {
        scenario: 'no-counts',
        fault: 'crash',
        act: (preview) => preview.tapBump(1),
        expectedKey: 'errors.crashTitle',
    },
    'not-found': {
        path: '/no-such-page',
        scenario: 'no-counts',
        expectedKey: 'errors.notFoundTitle',
    },
};

export async function openState(preview, name) {
    const { path = '/', fault, act, expectedKey, ...parameters } = STATES[name];
    await preview.open(path, parameters);
    if (fault) await preview.toggleFault(fault);
    await act?.(preview);
    await waitForText(preview, expectedKey);
}
