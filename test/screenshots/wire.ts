import { expect, type Page, type Request, type Route } from '@playwright/test';
import { meRoutes } from '@samobranka/core/contract/accounts';
import { billRoutes } from '@samobranka/core/contract/bills';
import { checkoutRoutes } from '@samobranka/core/contract/checkout';

const IDLE_MS = 150;
/** Idempotent POST routes from which a screen loads its data. */
const POSTED_READS: string[] = [checkoutRoutes.quote.path, billRoutes.join.path];
const FAILURE = { code: 'internal_error', message: 'Что-то пошло не так. Попробуйте ещё раз' };

/** One frame brings a change to the app, and by the end of the next it has drawn. */
export async function nextFrames(page: Page): Promise<void> {
  await page.evaluate(
    'new Promise((done) => requestAnimationFrame(() => setTimeout(() => requestAnimationFrame(done))))',
  );
}

export async function hasSkeleton(page: Page): Promise<boolean> {
  return (await page.getByRole('progressbar', { name: 'Загрузка' }).count()) > 0;
}

/** Stands between a phone and the server, to watch, stall, fail or rewrite what the phone reads. */
export class Wire {
  private page!: Page;
  private readonly pendingRequests = new Set<Request>();
  private readonly stalledRoutes: Route[] = [];
  private readonly finishedRequests: Request[] = [];
  private lastActivityTime = 0;
  private readHandler: ((route: Route) => unknown) | undefined;
  private isIntercepting = false;

  constructor(private readonly apiUrl: string) {}

  attach(page: Page): void {
    this.page = page;
    const removePending = (request: Request) => {
      if (this.pendingRequests.delete(request)) this.lastActivityTime = Date.now();
    };
    page.on('request', (request) => {
      this.pendingRequests.add(request);
      this.lastActivityTime = Date.now();
    });
    page.on('requestfinished', (request) => this.finishedRequests.push(request));
    page.on('requestfinished', removePending).on('requestfailed', removePending);
  }

  /** Resolves once the only pending requests are the stalled ones, and `condition` holds. */
  async waitUntilIdle(condition = async () => true): Promise<void> {
    const isIdle = async () => {
      await nextFrames(this.page);
      return (
        (await condition()) &&
        this.pendingRequests.size === this.stalledRoutes.length &&
        Date.now() - this.lastActivityTime > IDLE_MS
      );
    };
    this.lastActivityTime = Date.now();
    await expect.poll(isIdle, { intervals: [20] }).toBe(true);
  }

  /** Resolves once the screen has all that it asked for. */
  async settled(): Promise<void> {
    await this.waitUntilIdle(async () => !(await hasSkeleton(this.page)));
    const sheet = this.page.getByRole('dialog').last();
    if (await sheet.isVisible()) await expect(sheet).toBeInViewport();
  }

  /** Leaves every read unanswered, except that of the user, without which no screen mounts. */
  stall(): Promise<void> {
    return this.setReadHandler((route) =>
      isUserRead(route) ? route.fallback() : this.stalledRoutes.push(route),
    );
  }

  getFinishedRequests(): readonly Request[] {
    return this.finishedRequests;
  }

  getStalledRequests(): Request[] {
    return this.stalledRoutes.map((route) => route.request());
  }

  /** Passes the reads stalled so far to the server. Later reads are stalled again. */
  async releaseStalled(): Promise<void> {
    await Promise.all(this.stalledRoutes.splice(0).map((route) => route.fallback()));
  }

  /** Undoes `stall`. */
  async resume(): Promise<void> {
    this.readHandler = undefined;
    await this.releaseStalled();
  }

  async fail(): Promise<void> {
    const refuse = (route: Route) => route.fulfill({ status: 500, json: FAILURE });
    await this.setReadHandler((route) => (isUserRead(route) ? route.fallback() : refuse(route)));
    await Promise.all(this.stalledRoutes.splice(0).map(refuse));
    await this.settled();
  }

  /** Has the screen read everything again through `change`. */
  async rewrite(change: (reply: unknown) => unknown): Promise<void> {
    await this.setReadHandler(async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: change(await response.json()) });
    });
    await this.refetch();
    this.readHandler = undefined;
  }

  /** The app refetches its stale queries when it returns to the foreground. */
  async refetch(): Promise<void> {
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + 31_000);
    await this.page.evaluate("window.dispatchEvent(new Event('visibilitychange'))");
    await this.settled();
  }

  private async setReadHandler(handler: (route: Route) => unknown): Promise<void> {
    this.readHandler = handler;
    if (this.isIntercepting) return;
    this.isIntercepting = true;
    await this.page.route(`${this.apiUrl}/**`, (route, request) =>
      this.readHandler && isRead(request) ? this.readHandler(route) : route.fallback(),
    );
  }
}

function isRead(request: Request): boolean {
  const isPostedRead = POSTED_READS.includes(new URL(request.url()).pathname);
  return request.resourceType() === 'xhr' && (request.method() === 'GET' || isPostedRead);
}

function isUserRead(route: Route): boolean {
  return new URL(route.request().url()).pathname === meRoutes.read.path;
}
