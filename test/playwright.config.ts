import { defineConfig } from '@playwright/test';
import { findChromium } from './browser/support/find-chromium';

const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
};
// A test's page lives for seconds, too briefly for V8's optimising compilers to repay their cost.
const shortLivedPageArgs = [...launchOptions.args, '--js-flags=--no-turbofan --no-maglev'];

const sceneProject = { testMatch: 'screenshots/scenes/*.ts', timeout: 300_000 };

export default defineConfig({
  outputDir: '../test-results',
  globalSetup: './support/template-database.ts',
  fullyParallel: true,
  workers: 3,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 20_000, launchOptions: { ...launchOptions, args: shortLivedPageArgs } },
  projects: [
    { name: 'axe', grep: /@axe/, ...sceneProject },
    { name: 'journeys', testMatch: 'browser/*.spec.ts' },
    // The rest write pictures or print figures, and are no part of `npm test`.
    { name: 'pictures', grep: /@pictures/, ...sceneProject },
    { name: 'rounds', grep: /@rounds/, ...sceneProject },
    { name: 'measures', testMatch: 'measures/*.measure.ts', workers: 1, use: { launchOptions } },
  ],
});
