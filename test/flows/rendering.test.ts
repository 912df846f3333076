import { TabBar } from '@/components/layout/tab-bar';
import { CountScreen } from '@/screens/count';
import { AnimatedBump } from '@/screens/count/components/animated-bump';
import { Controls } from '@/screens/count/components/controls';
import { CountHeader } from '@/screens/count/components/count-header';
import { TapTarget } from '@/screens/count/components/tap-target';
import { Text } from '@/components/primitives/text';
import { advanceTime, launchOnNewDevice, press, tapBump } from '@test/support/app';
import { createDailyCounts } from '@test/support/counts';

/** Wraps each exported component in a spy, which then counts its renders. */
function mockWithRenderSpies(path) {
    const entries = Object.entries(jest.requireActual(path));
    return Object.fromEntries(entries.map(([name, component]) => [name, jest.fn(component)]));
}

jest.mock('@/components/layout/tab-bar', () => mockWithRenderSpies('@/components/layout/tab-bar'));
jest.mock('@/components/primitives/text', () =>
    mockWithRenderSpies('@/components/primitives/text'),
);
jest.mock('@/screens/count', () => mockWithRenderSpies('@/screens/count'));
jest.mock('@/screens/count/components/animated-bump', () =>
    mockWithRenderSpies('@/screens/count/components/animated-bump'),
);
jest.mock('@/screens/count/components/controls', () =>
    mockWithRenderSpies('@/screens/count/components/controls'),
);
jest.mock('@/screens/count/components/count-header', () =>
    mockWithRenderSpies('@/screens/count/components/count-header'),
);
jest.mock('@/screens/count/components/tap-target', () =>
    mockWithRenderSpies('@/screens/count/components/tap-target'),
);

const COMPONENTS = { TabBar, CountScreen, AnimatedBump, Controls, CountHeader, TapTarget };

function getRenderedNames() {
    return Object.keys(COMPONENTS).filter((name) => COMPONENTS[name].mock.calls.length > 0);
}

test('no tap of a count re-renders the screen or the illustration', async () => {
    await launchOnNewDevice();
    jest.clearAllMocks();
    await tapBump(10);
    expect(getRenderedNames()).toEqual(['Controls', 'CountHeader']);
});

test('a timer tick re-renders only the timer', async () => {
    await launchOnNewDevice();
    await tapBump(1);
    jest.clearAllMocks();
    await advanceTime(1000);
    expect(getRenderedNames()).toEqual([]);
    expect(Text.mock.calls.map(([props]) => props.children)).toEqual(['0:01']);
});

test('the tenth tap reads nothing for a History tab that is not in front', async () => {
    const device = await launchOnNewDevice({ counts: createDailyCounts([20]), url: '/history' });
    await press('Count');
    await tapBump(9);
    device.statements.length = 0;
    await tapBump(1);
    // The result card reads its count, its kicks and its range.
    expect(device.statements.filter(({ sql }) => sql.startsWith('select'))).toHaveLength(3);
});
