import { fileURLToPath } from 'node:url';
import type { Page, ViewportSize } from '@playwright/test';
import { scaleText } from './font-scale';
import { setLanguage } from './language';
import { emptied, stretched } from './replies';
import { setTheme, type Phone, type Walker } from './walk';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
/** `MAX_FONT_SCALE` of the app's theme. */
const LARGE_FONT_SCALE = 1.6;

type Theme = 'dark' | 'light';

async function saveScreenshots(page: Page, prefix: string, themes: Theme[] = ['dark', 'light']) {
  for (const theme of themes) {
    await setTheme(page, theme);
    const width = page.viewportSize()?.width;
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${prefix}.${theme}.${width}.png` });
  }
}

const getContent = (page: Page) => page.locator('body').ariaSnapshot();

async function captureOffline(name: string, { page, wire }: Phone): Promise<void> {
  await page.context().setOffline(true);
  await saveScreenshots(page, `${name}.offline`);
  await page.context().setOffline(false);
  await wire.settled();
}

async function captureEnglish(name: string, { page, wire }: Phone): Promise<void> {
  await setLanguage(page, 'en');
  // The server localizes some replies.
  await wire.refetch();
  await saveScreenshots(page, `${name}.english`, ['light']);
  await setLanguage(page, 'ru');
}

async function captureLargeText(name: string, { page, wire }: Phone): Promise<void> {
  await scaleText(page, LARGE_FONT_SCALE);
  await wire.settled();
  await saveScreenshots(page, `${name}.large`, ['light']);
  await scaleText(page, 1 / LARGE_FONT_SCALE);
}

async function captureRewrittenStates(name: string, { page, wire }: Phone, fullContent: string) {
  for (const [state, change] of Object.entries({ long: stretched, empty: emptied })) {
    await wire.rewrite(change);
    if ((await getContent(page)) !== fullContent) await saveScreenshots(page, `${name}.${state}`);
  }
}

async function captureEnglishWebPage(name: string, { page, wire }: Phone): Promise<void> {
  await page.route(`${new URL(page.url()).origin}/**`, async (route, request) => {
    const headers = { ...(await request.allHeaders()), 'accept-language': 'en' };
    await route.fulfill({ response: await route.fetch({ headers }) });
  });
  await page.reload();
  await wire.waitUntilIdle();
  await saveScreenshots(page, `${name}.english`, ['light']);
}

/** Captures the states of a screen that has its data. Returns the content of the `full` state. */
async function captureLoadedStates(name: string, walker: Walker, viewport: ViewportSize) {
  const phone = await walker.walk(viewport);
  const { page } = phone;
  const fullContent = await getContent(page);
  await saveScreenshots(page, `${name}.full`);

  const isApp = await page.locator('#root').isVisible();
  const isSmall = viewport === SMALL_VIEWPORT;
  if (isApp) {
    await captureOffline(name, phone);
    await (isSmall ? captureEnglish(name, phone) : captureLargeText(name, phone));
    await captureRewrittenStates(name, phone, fullContent);
  } else if (isSmall) {
    await captureEnglishWebPage(name, phone);
  }
  await page.close();
  return fullContent;
}

/** Returns false if the stalled screen does not differ from `fullContent`. */
async function captureStalledStates(name: string, { page, wire }: Phone, fullContent: string) {
  const isLoading =
    wire.getStalledRequests().length > 0 && (await getContent(page)) !== fullContent;
  if (isLoading) {
    await saveScreenshots(page, `${name}.loading`);
    await wire.fail();
    await saveScreenshots(page, `${name}.failed`);
  }
  await page.close();
  return isLoading;
}

/** Saves `NAME.STATE.THEME.WIDTH.png` for each state that the scene can be in. */
export async function takePictures(name: string, walker: Walker): Promise<void> {
  let hasLoadingState = true;
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    const fullContent = await captureLoadedStates(name, walker, viewport);
    if (!hasLoadingState) continue;
    const phone = await walker.walkAndStall(viewport);
    hasLoadingState = phone !== null && (await captureStalledStates(name, phone, fullContent));
  }
}
