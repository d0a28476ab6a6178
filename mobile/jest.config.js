const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNTRANSPILED = 'uuid|standard-navigation|@shopify/flash-list|@sentry|react-error-boundary';

module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/tests'],
    moduleNameMapper: { '^@(catalogue|contract)/(.*)$': '<rootDir>/../$1/$2' },
    transform: { ...transform, '\\.(txt|wasm)$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`)),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setup.ts'],
    testTimeout: 60_000
};
