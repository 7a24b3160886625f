import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Files share a worker's loaded modules; each API file still has its own server and database.
    isolate: false,
    maxWorkers: 2,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{core,server,mobile}/{src,app}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/{api,phones,simulation}/**/*.test.ts'],
          globalSetup: 'test/support/template-database.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
