import type { Page } from '@playwright/test';

/** Makes the stand-in map throw while it renders: it alone creates an SVG `pattern` element. */
export async function breakMapRendering(page: Page): Promise<void> {
  await page.evaluate(`{
    const create = document.createElementNS.bind(document);
    document.createElementNS = (namespace, tag) => create(namespace, tag === 'pattern' ? '' : tag);
  }`);
}
