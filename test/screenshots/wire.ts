import { expect, type Page, type Request, type Route } from '@playwright/test';

const QUIET_MS = 200;
const FAILURE = { code: 'internal', message: 'У нас что-то сломалось. Попробуйте ещё раз' };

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
    await expect(this.page.getByRole('progressbar', { name: 'Загрузка' })).toHaveCount(0);
    await expect.poll(isQuiet, { intervals: [50] }).toBe(true);
  }

  stall(): Promise<void> {
    return this.onRead((route) => this.stalled.push(route), ['/me']);
  }

  /** Whether the screen is waiting for something that `stall` has held back. */
  async isStalling(): Promise<boolean> {
    await this.page.waitForTimeout(3 * QUIET_MS);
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
      const isRead = request.method() === 'GET' && request.resourceType() === 'xhr';
      const isSpared = spared.includes(new URL(request.url()).pathname);
      return isRead && !isSpared ? handle(route) : route.fallback();
    });
  }
}
