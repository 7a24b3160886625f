import type { Page } from '@playwright/test';
import type { Language } from '@samobranka/core/contract/common';

/** Sets `window.reduxStore` through Redux DevTools' hook. Call it before the app loads. */
export async function exposeStore(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const composeEnhancers =
      (...enhancers) =>
      (createStore) =>
      (...parameters) => {
        const createEnhanced = enhancers.reduceRight((next, enhance) => enhance(next), createStore);
        window.reduxStore = createEnhanced(...parameters);
        return window.reduxStore;
      };
    window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ = () => composeEnhancers;
  });
}

/** Changes the language without leaving the screen. Needs `exposeStore`. */
export async function setLanguage(page: Page, language: Language): Promise<void> {
  const action = { type: 'preferences/preferred', payload: { language } };
  await page.evaluate((action) => window.reduxStore.dispatch(action), action);
}
