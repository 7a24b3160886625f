import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { setTheme } from './walk';

/** An `axeSource` for a page that already has axe. By default each run injects 1.2 MB, twice. */
const EMPTY_SCRIPT = ';';

async function findSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  // Legacy mode spares a second page for each run; it only loses frames, and the app has none.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Checks both themes, and leaves the page in the light one. */
export async function expectAccessible(page: Page, name: string): Promise<void> {
  const createAxe = (axeSource?: string) =>
    new AxeBuilder({ page, axeSource }).options({ resultTypes: ['violations'] });
  // The `region` rule visits every element, and its violations are never serious.
  const fullAxe = createAxe().disableRules('region');
  expect.soft(await findSeriousViolations(fullAxe), `${name}, light`).toEqual([]);

  // Only colours differ between the themes.
  await setTheme(page, 'dark');
  const contrastAxe = createAxe(EMPTY_SCRIPT).withRules('color-contrast');
  expect.soft(await findSeriousViolations(contrastAxe), `${name}, dark`).toEqual([]);
  await setTheme(page, 'light');
}
