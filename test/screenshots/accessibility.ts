import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { setTheme } from './walk';

async function seriousFaults(axe: AxeBuilder): Promise<string[]> {
  // Legacy mode spares a second page for each run; it only loses frames, and the app has none.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export async function expectAccessible(page: Page, name: string): Promise<void> {
  const axe = () => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  expect.soft(await seriousFaults(axe()), `${name}, light`).toEqual([]);

  // Only colours differ between the themes.
  await setTheme(page, 'dark');
  expect.soft(await seriousFaults(axe().withRules('color-contrast')), `${name}, dark`).toEqual([]);
}
