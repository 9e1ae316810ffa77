const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/prepare.js',
  outputDir: 'build/test-results',
  // Generous, because Jest runs at the same time.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
});
