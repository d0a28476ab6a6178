const { availableParallelism } = require('node:os');

module.exports = {
    roots: ['<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{server,contract,catalogue}/**/*.test.ts'],
    transform: { '\\.tsx?$': ['@swc/jest', { module: { type: 'commonjs', ignoreDynamic: true } }] },
    moduleNameMapper: { '^@(catalogue|contract)/(.*)$': '<rootDir>/$1/$2' },
    // Jest would leave one core idle, which is half of a small machine, and a worker often waits for a process or timer.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    testTimeout: 120_000,
    // Each embedded database holds several hundred megabytes until its worker ends.
    workerIdleMemoryLimit: '1500MB'
};
