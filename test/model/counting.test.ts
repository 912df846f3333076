import * as fc from 'fast-check';

import { initializeDatabase } from '@/db/initialize';
import { NOW_MS } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { runCommand, sequenceArbitrary } from './commands';
import { AppDriver } from './driver';
import { CountingModel } from './model';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 20270111);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 200;

/** Ends every sequence, so that each pending write is compared with the model too. */
const FINAL_COMMANDS = [
    { type: 'setFault', fault: 'none' },
    { type: 'retrySaves' },
    { type: 'relaunchApp' },
];

async function createMigratedFile() {
    const { client, database } = await createTestDevice();
    initializeDatabase(database);
    return client.export();
}

function findViolatedInvariants({ counts, kickRowCount }) {
    const invariants = {
        atMostOneActiveCount: counts.filter(({ status }) => status === 'active').length <= 1,
        oneToTenKicks: counts.every(({ kicks }) => kicks.length >= 1 && kicks.length <= 10),
        kickCountMatchesRows: counts.every(({ kicks, kickCount }) => kicks.length === kickCount),
        noOrphanKick: counts.flatMap(({ kicks }) => kicks).length === kickRowCount,
        kicksInOrder: counts.every(({ kicks }) =>
            kicks.every(([seq, atMs], i) => seq === i + 1 && atMs >= (kicks[i - 1]?.[1] ?? 0)),
        ),
        noNegativeDuration: counts.every((count) => count.durationSec >= 0 && count.elapsedMs >= 0),
    };
    return Object.keys(invariants).filter((name) => !invariants[name]);
}

test(
    'the stores and the database match the model after every command',
    async () => {
        const databaseFile = await createMigratedFile();
        let commandCount = 0;
        const property = fc.asyncProperty(sequenceArbitrary, async (commands) => {
            const device = await createTestDevice({ databaseFile: databaseFile.slice() });
            device.client.run('PRAGMA locking_mode = EXCLUSIVE');
            const clock = { nowMs: NOW_MS, tzOffsetMin: 0 };
            const driver = new AppDriver(device, clock);
            const model = new CountingModel(clock);
            try {
                for (const command of [...commands, ...FINAL_COMMANDS]) {
                    runCommand(command, clock, [driver, model]);
                    const tables = driver.readTables();
                    expect([findViolatedInvariants(tables), driver.getState(tables)]).toEqual([
                        [],
                        model.getState(),
                    ]);
                    commandCount++;
                }
            } finally {
                device.client.close();
            }
        });
        await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

        if (process.env.MODEL_RUN_COUNT) {
            console.info(`seed ${SEED}: ${RUN_COUNT} sequences, ${commandCount} commands`);
        }
    },
    TIMEOUT_MS,
);
