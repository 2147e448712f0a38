import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.spec.js',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  // Audio can starve on a shared runner. A retried test is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 30_000 },
  projects: [
    { name: 'contract', testDir: 'test/contract' },
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'interop', testDir: 'test/interop' },
    { name: 'stories', testDir: 'test/stories', timeout: 1_200_000 },
    { name: 'bundles', testDir: 'test/bundles', timeout: 900_000, workers: 1 }
  ]
});
