import { launchOnNewDevice, press } from '@test/support/app';

const mockEvaluatedFiles = [];

function mockWithEvaluationLog(fileName) {
    mockEvaluatedFiles.push(fileName);
    return jest.requireActual(`@/locale/resources/${fileName}`);
}

jest.mock('@/locale/resources/en/screens.json', () => mockWithEvaluationLog('en/screens.json'));
jest.mock('@/locale/resources/en/articles.json', () => mockWithEvaluationLog('en/articles.json'));
jest.mock('@/locale/resources/de/screens.json', () => mockWithEvaluationLog('de/screens.json'));

test('launch evaluates only the chosen language, and articles only when Learn opens', async () => {
    await launchOnNewDevice();
    expect(mockEvaluatedFiles).toEqual(['en/screens.json']);

    await press('Learn');
    expect(mockEvaluatedFiles).toEqual(['en/screens.json', 'en/articles.json']);
});
