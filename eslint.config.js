const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories of src/. Each may import only those after it. */
const LAYERS = [
    'routes',
    'navigators',
    'screens',
    'components',
    'hooks',
    'actions',
    'stores',
    'report',
    'crud',
    'services',
    'db',
    'theme',
    'locale',
    'helpers',
    'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `src/${layer} may import only the layers below it (see docs/architecture.md).`,
}));

const HERMES_MESSAGE = 'Hermes lacks this built-in, or implements it incorrectly on iOS.';
const MISSING_METHODS = ['toSorted', 'formatRange', 'formatToParts', 'formatRangeToParts'];
const MISSING_STATICS = {
    Object: ['groupBy'],
    Map: ['groupBy'],
    Array: ['fromAsync'],
    Intl: [
        'DisplayNames',
        'DurationFormat',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
    ],
};
const ITERATOR_HELPER_CALL =
    'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([callee.object.callee.object.name="Object"]):not([callee.property.name="next"])' +
    '[callee.property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/]';
const PHYSICAL_EDGE_STYLE =
    'Property[key.name=/^(left|right|(margin|padding|border(Top|Bottom)?)(Left|Right).*)$/]';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'drizzle', 'expo-env.d.ts']),
    expoConfig,
    prettierConfig,
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['index.ts', 'src/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        {
                            target: ['./src', './index.ts'],
                            from: ['./dev', './test', './e2e', './bench'],
                        },
                    ],
                },
            ],
            'no-restricted-globals': [
                'error',
                ...['Temporal', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
                ...['window', 'document', 'navigator', 'localStorage', 'fetch', 'crypto'],
            ],
            'no-restricted-properties': [
                'error',
                ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
                ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
                    properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
                ),
            ],
            'no-restricted-syntax': [
                'error',
                { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
                {
                    selector: `CallExpression[callee.object.name="StyleSheet"] ${PHYSICAL_EDGE_STYLE}`,
                    message: 'Use start and end styles, which mirror in right-to-left languages.',
                },
            ],
        },
    },
    {
        // require() inside a function defers evaluation until a language or article is needed.
        files: ['src/locale/resources/index.ts'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: ['**/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
]);
