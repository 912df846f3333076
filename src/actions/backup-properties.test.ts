import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '@/helpers/backup';
import { normalizeNote } from '@/helpers/count';
import { createApp } from '@/stores/app';
import { createBackupText, dumpDevice, restoreBackupText } from '@test/fixtures/backup-files';
import { runCommand, sequenceArbitrary } from '@test/model/commands';
import { AppDriver } from '@test/model/driver';
import { createCountAt, createSampleCount, NOW_MS } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { restoreBackup } from './backup';
import { deleteAllData } from './deletion';

const SEED = 20270111;
const SPECIAL_CHARACTERS = ['\n', '\r', '"', '\\', "'", '\0', '\u2028', '👣', '\ud83d', '\udc63'];

const textArbitrary = fc.string({
    unit: fc.oneof(
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
        fc.constantFrom(...SPECIAL_CHARACTERS),
    ),
    maxLength: 500,
    size: 'max',
});

const countArbitrary = fc
    .record({
        startedAt: fc.integer({ min: 0, max: 4_000_000_000_000 }),
        durationSec: fc.nat(7200),
        kickCount: fc.oneof(fc.constant(10), fc.integer({ min: 1, max: 9 })),
        tzOffsetMin: fc.integer({ min: -720, max: 840 }),
        note: fc.option(textArbitrary.map(normalizeNote)),
        strength: fc.constantFrom(null, 'gentle', 'medium', 'strong'),
    })
    .map(createSampleCount);

async function expectRoundTrip(device, app) {
    const { counts, kicks } = dumpDevice(device);
    const text = await createBackupText(app);
    deleteAllData(app);
    expect(await restoreBackupText(app, text)).toBe(counts.length);
    const restored = dumpDevice(device);
    expect([restored.counts, restored.kicks]).toEqual([counts, kicks]);
    device.client.close();
}

describe('back up, delete all and restore gives the same counts, kicks and notes', () => {
    test('for generated counts', async () => {
        const property = fc.asyncProperty(fc.array(countArbitrary), async (counts) => {
            const device = await createTestDevice({ counts });
            await expectRoundTrip(device, createApp(device.services));
        });
        await fc.assert(property, { seed: SEED, numRuns: 60 });
    });

    test('for counts recorded by the stores', async () => {
        const property = fc.asyncProperty(sequenceArbitrary, textArbitrary, async (steps, text) => {
            const device = await createTestDevice();
            const clock = { nowMs: NOW_MS, tzOffsetMin: 0 };
            const driver = new AppDriver(device, clock);
            for (const command of steps) runCommand(command, clock, [driver]);
            driver.setFault({ fault: 'none' });
            driver.retrySaves();
            driver.stopCount();
            driver.saveNote({ index: 0, note: normalizeNote(text) });
            await expectRoundTrip(device, driver.app);
        });
        await fc.assert(property, { seed: SEED, numRuns: 60 });
    });
});

describe('for a damaged file', () => {
    const TEXT = serializeBackup({
        createdAt: NOW_MS,
        settings: {
            dueDate: '2027-03-22',
            careTeamPhone: '123',
            hapticsOn: true,
            appearance: 'dark',
        },
        counts: [
            createCountAt('2027-01-09T20:00Z', 20, { note: 'Rolls' }),
            createCountAt('2027-01-10T20:00Z', 9, { kickCount: 2, strength: 'gentle' }),
        ],
    });

    const splicedTextArbitrary = fc
        .tuple(fc.nat(TEXT.length), fc.nat(3), fc.string({ maxLength: 2 }))
        .map(([index, length, text]) => TEXT.slice(0, index) + text + TEXT.slice(index + length));

    const SCALARS = [...TEXT.matchAll(/(?<=":)("[^"]*"|[\w.-]+)/g)];
    const replacedValueArbitrary = fc
        .tuple(
            fc.constantFrom(...SCALARS),
            fc.oneof(
                fc.json({ maxDepth: 1 }),
                fc.constantFrom('0', '-0', '-1', '1.5', '11', '1e400', '9007199254740993', 'null'),
                fc.constantFrom(...SCALARS.map(([scalar]) => scalar)),
                textArbitrary.map((text) => JSON.stringify(text)),
            ),
        )
        .map(([{ index, 0: scalar }, json]) =>
            [TEXT.slice(0, index), json, TEXT.slice(index + scalar.length)].join(''),
        );
    const damagedTextArbitrary = fc.oneof(splicedTextArbitrary, replacedValueArbitrary);

    test('the parser returns a backup or an error, and never throws', () => {
        const inputArbitrary = fc.oneof(damagedTextArbitrary, fc.json(), textArbitrary);
        const property = fc.property(inputArbitrary, (text) => {
            expect(Object.keys(parseBackup(text)).join()).toMatch(/^(backup|error)$/);
        });
        fc.assert(property, { seed: SEED, numRuns: 2000 });
    });

    test('whatever the parser accepts is merged whole and can be backed up again', async () => {
        const device = await createTestDevice();
        const app = createApp(device.services);
        const property = fc.asyncProperty(damagedTextArbitrary, async (text) => {
            const { backup } = parseBackup(text);
            fc.pre(backup !== undefined);
            deleteAllData(app);
            restoreBackup(app, backup);
            const written = parseBackup(await createBackupText(app)).backup;
            expect(JSON.stringify(written.counts)).toBe(JSON.stringify(backup.counts));
            expect(written.settings).toEqual(backup.settings);
        });
        await fc.assert(property, { seed: SEED, numRuns: 200 });
    });
});
