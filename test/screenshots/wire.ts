import { expect, type Page, type Request, type Route } from '@playwright/test';
import { checkoutRoutes } from '@samobranka/core/contract/checkout';

const QUIET_MS = 150;
const FAILURE = { code: 'internal', message: 'У нас что-то сломалось. Попробуйте ещё раз' };

/** One frame brings a change to the app, and by the end of the next it has drawn. */
export async function nextFrames(page: Page): Promise<void> {
  await page.evaluate(
    'new Promise((done) => requestAnimationFrame(() => setTimeout(() => requestAnimationFrame(done))))',
  );
}

/** Stands between a phone and the server, to watch, stall, fail or rewrite what the phone reads. */
export class Wire {
  private page!: Page;
  private readonly underWay = new Set<Request>();
  private readonly stalled: Route[] = [];
  private lastActive = 0;

  constructor(private readonly apiUrl: string) {}

  attach(page: Page): void {
    this.page = page;
    const end = (request: Request) => {
      if (this.underWay.delete(request)) this.lastActive = Date.now();
    };
    page.on('request', (request) => this.underWay.add(request));
    page.on('requestfinished', end).on('requestfailed', end);
  }

  /** Resolves once the screen has all that it asked for. */
  async settled(): Promise<void> {
    this.lastActive = Date.now();
    const isQuiet = () => this.underWay.size === 0 && Date.now() - this.lastActive > QUIET_MS;
    const skeletons = this.page.getByRole('progressbar', { name: 'Загрузка' });
    const isSettled = async () => {
      await nextFrames(this.page);
      return (await skeletons.count()) === 0 && isQuiet();
    };
    await expect.poll(isSettled, { intervals: [20] }).toBe(true);
    const sheet = this.page.getByRole('dialog').last();
    if (await sheet.isVisible()) await expect(sheet).toBeInViewport();
  }

  stall(): Promise<void> {
    return this.onRead((route) => this.stalled.push(route), ['/me']);
  }

  /** Whether the screen is waiting for something that `stall` has held back. */
  async isStalling(): Promise<boolean> {
    await this.page.waitForTimeout(4 * QUIET_MS);
    return this.stalled.length > 0;
  }

  async fail(): Promise<void> {
    const refuse = (route: Route) => route.fulfill({ status: 500, json: FAILURE });
    await this.onRead(refuse, ['/me']);
    await Promise.all(this.stalled.splice(0).map(refuse));
    await this.settled();
  }

  /** Has the screen read everything again through `change`. */
  async rewrite(change: (reply: unknown) => unknown): Promise<void> {
    await this.onRead(async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: change(await response.json()) });
    });
    // The app refetches what has gone stale when it returns to the foreground.
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + 31_000);
    await this.page.evaluate("window.dispatchEvent(new Event('visibilitychange'))");
    await this.settled();
    await this.page.unrouteAll({ behavior: 'wait' });
  }

  private async onRead(handle: (route: Route) => unknown, spared: string[] = []): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route, request) => {
      const path = new URL(request.url()).pathname;
      // A quote is posted, but changes nothing.
      const isRead = request.method() === 'GET' || path === checkoutRoutes.quote.path;
      const isOurs = request.resourceType() === 'xhr' && !spared.includes(path);
      return isRead && isOurs ? handle(route) : route.fallback();
    });
  }
}
