import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { emptied, stretched } from './replies';
import { setTheme, type Walker } from './walk';

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** Saves `NAME.STATE.THEME.WIDTH.png` for each state that the scene can be in. */
export async function takePictures(name: string, walker: Walker): Promise<void> {
  async function shoot(page: Page, state: string): Promise<void> {
    for (const theme of ['dark', 'light'] as const) {
      await setTheme(page, theme);
      const width = page.viewportSize()?.width;
      await page.screenshot({ path: `${FOLDER}/${name}.${state}.${theme}.${width}.png` });
    }
  }

  for (const viewport of VIEWPORTS) {
    const { page, wire } = await walker.walk(viewport);
    const shown = () => page.locator('body').ariaSnapshot();
    const full = await shown();
    await shoot(page, 'full');

    await page.context().setOffline(true);
    await shoot(page, 'offline');
    await page.context().setOffline(false);
    await wire.settled();

    for (const [state, change] of Object.entries({ long: stretched, empty: emptied })) {
      await wire.rewrite(change);
      if ((await shown()) !== full) await shoot(page, state);
    }
    await page.close();

    const waiting = await walker.walkAndStall(viewport);
    if (waiting && (await waiting.wire.isStalling())) {
      await shoot(waiting.page, 'loading');
      await waiting.wire.fail();
      await shoot(waiting.page, 'failed');
    }
    await waiting?.page.close();
  }
}
