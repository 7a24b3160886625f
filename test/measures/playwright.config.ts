import { defineConfig } from '@playwright/test';
import browserTests from '../browser/playwright.config';

// Timings depend on the machine, so these print figures and are no part of `npm test`.
export default defineConfig(browserTests, { testMatch: '*.measure.ts', workers: 1 });
