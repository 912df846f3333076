import * as fc from 'fast-check';

const HOUR_MS = 3_600_000;

function weighCommand(weight, type, fields = {}) {
    return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

/** `recordKick` repeats `tapCount` times, `intervalMs` apart. */
const commandArbitrary = fc.oneof(
    weighCommand(12, 'recordKick', {
        tapCount: fc.integer({ min: 1, max: 7 }),
        intervalMs: fc.constantFrom(0, 80, 499, 500, 61_700, 600_000),
    }),
    weighCommand(4, 'undoKick'),
    weighCommand(3, 'stopCount'),
    weighCommand(6, 'dismissResult'),
    weighCommand(1, 'dismissNotice'),
    weighCommand(1, 'checkExpiry'),
    weighCommand(3, 'saveNote', {
        index: fc.nat(5),
        note: fc.constantFrom(null, 'Rolls', 'حركة\n胎动'),
    }),
    weighCommand(2, 'deleteCount', { index: fc.nat(5) }),
    weighCommand(1, 'deleteAllData'),
    weighCommand(3, 'relaunchApp'),
    weighCommand(4, 'setFault', {
        fault: fc.constantFrom('none', 'none', 'none', 'all', 'all', 'kickInsert', 'countEnd'),
    }),
    weighCommand(3, 'retrySaves'),
    weighCommand(4, 'moveClock', {
        deltaMs: fc.oneof(
            fc.integer({ min: -3 * HOUR_MS, max: 3 * HOUR_MS }),
            fc.constantFrom(2 * HOUR_MS - 1, 2 * HOUR_MS, -HOUR_MS, 30 * HOUR_MS),
        ),
    }),
    weighCommand(2, 'changeZone', { tzOffsetMin: fc.constantFrom(-720, -480, 0, 345, 840) }),
);

export const sequenceArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });

/** Applies `command` to `clock`, or calls the method of that name on each of `targets`. */
export function runCommand(command, clock, targets) {
    clock.nowMs += command.deltaMs ?? 0;
    clock.tzOffsetMin = command.tzOffsetMin ?? clock.tzOffsetMin;
    if (command.type === 'moveClock' || command.type === 'changeZone') return;

    for (let index = 0; index < (command.tapCount ?? 1); index++) {
        clock.nowMs += command.intervalMs ?? 0;
        for (const target of targets) target[command.type](command);
    }
}
