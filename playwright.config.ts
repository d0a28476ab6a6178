import { defineConfig } from '@playwright/test';

export default defineConfig({
    testDir: 'tests/e2e',
    fullyParallel: true,
    workers: 2,
    // A journey that needs its second try is listed as flaky.
    retries: process.env.CI ? 1 : 0,
    forbidOnly: true,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list'
});
