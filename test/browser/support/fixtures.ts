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

export const test = base.extend<Fixtures, { appUrl: string }>({
  settings: [{}, { option: true }],

  appUrl: [
    async ({}, provide) => {
      const server = fastify({ forceCloseConnections: true });
      const root = fileURLToPath(new URL('../../../dev/browser/dist', import.meta.url));
      await server.register(staticFiles, { root });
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

    await provide(async (person, { link, url, prepare, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      // The phone starts at the server's time and ticks on from there.
      await context.clock.setSystemTime(world.clock.now());
      if (person) await context.addInitScript(storeTokenOnce, person.token);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error));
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
