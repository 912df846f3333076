export const FAULT_NAMES = ['write', 'read', 'print', 'call', 'crash'] as const;
export type FaultName = (typeof FAULT_NAMES)[number];

/** The failures that the stand-ins currently produce. The preview panel switches them. */
export const activeFaults = new Set<FaultName>();

export function throwIfFaulty(name: FaultName): void {
    if (activeFaults.has(name)) throw new Error(`The preview fault "${name}" is active.`);
}
