const ios = require('jest-expo/ios/jest-preset');
const android = require('jest-expo/android/jest-preset');

const UNTRANSPILED = 'uuid|standard-navigation|@shopify/flash-list|@sentry|react-error-boundary';
const SOURCE = '\\.[jt]sx?$';

function project({ watchPlugins, ...preset }, testMatch) {
    const [babel, options] = preset.transform[SOURCE];
    return {
        ...preset,
        rootDir: __dirname,
        roots: ['<rootDir>/tests'],
        testMatch,
        testEnvironment: '<rootDir>/tests/support/environment.js',
        moduleNameMapper: { ...preset.moduleNameMapper, '^@(catalogue|contract)/(.*)$': '<rootDir>/../$1/$2' },
        transform: {
            ...preset.transform,
            [SOURCE]: [babel, { ...options, configFile: require.resolve('./babel.config.js') }],
            '\\.(txt|wasm)$': 'jest-expo/src/preset/assetFileTransformer.js'
        },
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`)
        ),
        setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setup.ts']
    };
}

module.exports = {
    // Every test runs as iOS, and those in bothPhones/ again as Android.
    projects: [project(ios, ['**/*.test.ts?(x)']), project(android, ['**/bothPhones/*.test.ts?(x)'])],
    maxWorkers: require('../jest.config').maxWorkers,
    testTimeout: 60_000
};
