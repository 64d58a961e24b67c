import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: './support/startStack.ts',
  outputDir: '../.output/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: './screenshots', testMatch: '*.screens.ts' },
    { name: 'benchmarks', testDir: './benchmarks', testMatch: '*.benchmark.ts' },
  ],
});
