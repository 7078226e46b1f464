import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import emulatorEnvironment from '../dev/emulatorEnvironment';
import { findChromium } from './support/findChromium';

Object.assign(process.env, emulatorEnvironment);

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results/playwright',
  reporter: [['list'], ['json', { outputFile: '../test-results/playwright.json' }]],
  workers: availableParallelism() >= 4 ? 2 : 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Only loopback names resolve, so neither the app nor Chromium can reach another host.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        // Gives the page a microphone that beeps.
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    // moderation.spec.ts expects the moderation queue to itself, so no other flow files a report.
    { name: 'flows', testIgnore: '**/e2e/screenshots/**' },
    // Several of these files use the queue.
    { name: 'screenshots', testDir: './screenshots', workers: 1 },
  ],
});
