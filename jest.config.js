module.exports = {
    roots: ['<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{server,contract,catalogue}/**/*.test.ts'],
    transform: { '\\.[jt]sx?$': ['@swc/jest', { module: { type: 'commonjs', ignoreDynamic: true } }] },
    // These are ES modules, which Node can require and Jest cannot.
    transformIgnorePatterns: ['/node_modules/(?!p-queue/|p-timeout/)'],
    moduleNameMapper: { '^@(catalogue|contract)/(.*)$': '<rootDir>/$1/$2' },
    testTimeout: 120_000,
    // Each embedded database holds several hundred megabytes until its worker ends.
    workerIdleMemoryLimit: '1500MB'
};
