import { defineConfig } from '@playwright/test';

export default defineConfig({
    testDir: 'tests/e2e',
    fullyParallel: true,
    workers: 2,
    forbidOnly: true,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list'
});
