import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Environment } from '@samobranka/server/settings';
import { fastify } from 'fastify';
import { startWorld, type World } from '../../support/world';

export { expect };

export interface PhoneOptions extends BrowserContextOptions {
  /** The link that starts the app. */
  link?: string;
  /** A web page to open in place of the app. */
  url?: string;
  /**
   * An earlier phone's page, on which the app restarts with empty storage. The browser then reuses
   * the compiled bundle. The page keeps its context, so context options are ignored.
   */
  reusedPage?: Page;
  /** Runs before the app loads, to set up routes and scripts. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens the app in a browser context of its own, signed in as `person` if one is given. */
export type OpenPhone = (
  person?: { token: string } | null,
  options?: PhoneOptions,
) => Promise<Page>;

interface Fixtures {
  settings: Environment;
  world: World;
  openPhone: OpenPhone;
}

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'ru-RU',
  timezoneId: 'Europe/Moscow',
  reducedMotion: 'reduce',
};

function storeTokenOnce(token: string): void {
  // Once, so that a reload after signing out stays signed out.
  if (window !== window.top || localStorage.getItem('prepared')) return;
  localStorage.setItem('prepared', 'yes');
  localStorage.setItem('guest:token', token);
}

/** Unloads the app and replaces its storage with `token`. */
async function resetPage(page: Page, appUrl: string, token?: string): Promise<void> {
  // Any document of the app's origin that runs no script.
  await page.goto(`${appUrl}/metadata.json`);
  await page.unrouteAll();
  await page.evaluate((token) => {
    localStorage.clear();
    localStorage.setItem('prepared', 'yes');
    if (token) localStorage.setItem('guest:token', token);
  }, token);
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  settings: [{}, { option: true }],

  appUrl: [
    async ({}, provide) => {
      const server = fastify({ forceCloseConnections: true });
      const root = fileURLToPath(new URL('../../../dev/browser/dist', import.meta.url));
      await server.register(staticFiles, { root, maxAge: '1h' });
      await provide(await server.listen({ host: '127.0.0.1', port: 0 }));
      await server.close();
    },
    { scope: 'worker' },
  ],

  async world({ appUrl, settings }, provide) {
    const world = await startWorld({ CORS_ORIGINS: appUrl, ...settings });
    await provide(world);
    await world.stop();
  },

  async openPhone({ browser, appUrl, world }, provide, testInfo) {
    const pages: Page[] = [];
    const crashes: Error[] = [];

    async function createPage(options: BrowserContextOptions, token?: string): Promise<Page> {
      const context = await browser.newContext({ ...PHONE, ...options });
      if (token) await context.addInitScript(storeTokenOnce, token);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error));
      return page;
    }

    await provide(async (person, { link, url, reusedPage, prepare, ...options } = {}) => {
      if (reusedPage) await resetPage(reusedPage, appUrl, person?.token);
      const page = reusedPage ?? (await createPage(options, person?.token));
      // The phone starts at the server's time and ticks on from there.
      await page.clock.setSystemTime(world.clock.now());
      await prepare?.(page);
      const query = new URLSearchParams({ phone: 'guest', api: world.url, ...(link && { link }) });
      await page.goto(url ?? `${appUrl}/?${query}`);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
      await page.context().close();
    }
    expect(crashes).toEqual([]);
  },
});
