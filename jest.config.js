const { availableParallelism } = require('node:os');

module.exports = {
    roots: ['<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{server,contract,catalogue}/**/*.test.ts'],
    runtime: '<rootDir>/tests/support/sharedModules.js',
    transform: { '\\.tsx?$': ['@swc/jest', { module: { type: 'commonjs', ignoreDynamic: true } }] },
    // Jest would leave one core idle, which is half of a small machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 120_000,
    // Each embedded database holds several hundred megabytes until its worker ends.
    workerIdleMemoryLimit: '1500MB'
};
