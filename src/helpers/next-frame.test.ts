import { waitForNextFrame } from './next-frame';

beforeEach(() => jest.useFakeTimers());

test('waitForNextFrame resolves after the callbacks of the next frame', async () => {
    const events = [];
    waitForNextFrame().then(() => events.push('resolved'));
    requestAnimationFrame(() => events.push('frame'));
    await jest.runAllTimersAsync();
    expect(events).toEqual(['frame', 'resolved']);
});
