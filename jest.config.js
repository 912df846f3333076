const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The presets' ignore pattern, extended to packages that ship only ES modules.
const ES_MODULE_PACKAGES = ['make-plural', '@shopify/flash-list'];

module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: {
        // Without supportsReactCompiler, tests would run code that the app does not ship.
        '\\.m?[jt]sx?$': [
            'babel-jest',
            {
                caller: {
                    name: 'metro',
                    bundler: 'metro',
                    platform: 'ios',
                    supportsReactCompiler: true,
                },
            },
        ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
        'react-native-unistyles/mocks',
        '<rootDir>/src/theme/configure.ts',
        '<rootDir>/test/support/setup.ts',
    ],
    testTimeout: 60_000,
};
