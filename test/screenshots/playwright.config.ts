import { defineConfig } from '@playwright/test';
import browserTests from '../browser/playwright.config';

export default defineConfig(browserTests, {
  testMatch: 'scenes/*.ts',
  timeout: 300_000,
  projects: [
    { name: 'pictures', grep: /@pictures/ },
    { name: 'axe', grep: /@axe/ },
    { name: 'rounds', grep: /@rounds/ },
  ],
});
