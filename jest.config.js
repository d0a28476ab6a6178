const { availableParallelism } = require('node:os');

module.exports = {
    roots: ['<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{server,contract,catalogue}/**/*.test.ts'],
    transform: { '\\.tsx?$': ['@swc/jest', { module: { type: 'commonjs', ignoreDynamic: true } }] },
    moduleNameMapper: { '^@(catalogue|contract)/(.*)$': '<rootDir>/$1/$2' },
    // Jest would leave one core idle, which is half of a small machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 120_000,
    // Each embedded database holds several hundred megabytes until its worker ends. This is a share of the machine's.
    workerIdleMemoryLimit: 0.12
};
