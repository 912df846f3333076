import { limitDuration, waitForNextFrame } from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('limitDuration', () => {
    test('resolves with a result that arrives before the timeout', async () => {
        const result = limitDuration(new Promise((resolve) => setTimeout(resolve, 999, 7)), 1000);
        await jest.advanceTimersByTimeAsync(1000);
        await expect(result).resolves.toBe(7);
    });

    test("rejects with the promise's own error", async () => {
        await expect(limitDuration(Promise.reject(new Error('Full.')), 1000)).rejects.toThrow(
            'Full.',
        );
    });

    test('rejects at the timeout', async () => {
        const result = limitDuration(new Promise(() => undefined), 1000);
        jest.advanceTimersByTime(1000);
        await expect(result).rejects.toThrow('Timed out: 1000 ms.');
    });

    test('leaves no timer after the promise has settled', async () => {
        await limitDuration(Promise.resolve(), 1000);
        await jest.advanceTimersByTimeAsync(0);
        expect(jest.getTimerCount()).toBe(0);
    });
});

test('waitForNextFrame resolves after the callbacks of the next frame', async () => {
    const events = [];
    waitForNextFrame().then(() => events.push('resolved'));
    requestAnimationFrame(() => events.push('frame'));
    await jest.runAllTimersAsync();
    expect(events).toEqual(['frame', 'resolved']);
});
