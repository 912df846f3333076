import { runWithTimeout } from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runWithTimeout', () => {
    test('resolves with a result that arrives before the timeout', async () => {
        const result = runWithTimeout(new Promise((resolve) => setTimeout(resolve, 999, 7)), 1000);
        await jest.advanceTimersByTimeAsync(1000);
        await expect(result).resolves.toBe(7);
    });

    test("rejects with the promise's own error", async () => {
        await expect(runWithTimeout(Promise.reject(new Error('Full.')), 1000)).rejects.toThrow(
            'Full.',
        );
    });

    test('rejects at the timeout', async () => {
        const result = runWithTimeout(new Promise(() => undefined), 1000);
        jest.advanceTimersByTime(1000);
        await expect(result).rejects.toThrow('Timed out: 1000 ms.');
    });

    test('leaves no timer after the promise has settled', async () => {
        await runWithTimeout(Promise.resolve(), 1000);
        await jest.advanceTimersByTimeAsync(0);
        expect(jest.getTimerCount()).toBe(0);
    });
});
