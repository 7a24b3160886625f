import type { Locator, Page } from '@playwright/test';
import { fromCentre } from '../../support/discovery';
import type { PhoneOptions } from './fixtures';

export const getHeart = (page: Page, venueName: string): Locator =>
  page.getByRole('checkbox', { name: `В избранном: ${venueName}`, exact: true });

export const getButton = (page: Page, partialName: string | RegExp): Locator =>
  page.getByRole('button', { name: partialName });

export const getTab = (page: Page, name: string): Locator => page.getByRole('tab', { name });

/** In visual order. The list recycles its rows, so their DOM order differs. */
export function listVenueNames(page: Page): Promise<string[]> {
  return page
    .getByRole('checkbox', { name: 'В избранном' })
    .evaluateAll((hearts) =>
      hearts
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => String(element.ariaLabel).replace('В избранном: ', '')),
    );
}

export function createLocationOptions(city: string, northMetres = 0): PhoneOptions {
  const { lat, lng } = fromCentre(city, northMetres);
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}
