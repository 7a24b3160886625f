import { DAY, SECOND } from '@samobranka/core/rules/time';
import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepOfflineCache } from './offline-cache';

const saved = new Map<string, string>();
const storage = {
  getItem: async (key: string) => saved.get(key) ?? null,
  setItem: async (key: string, value: string) => void saved.set(key, value),
  removeItem: async (key: string) => void saved.delete(key),
};

async function startApp(replies: Record<string, unknown> = {}) {
  const client = new QueryClient({ defaultOptions: { queries: { meta: { keepOffline: true } } } });
  await keepOfflineCache(client, storage, new AbortController().signal);
  for (const [key, reply] of Object.entries(replies)) client.setQueryData([key], reply);
  await vi.advanceTimersByTimeAsync(3 * SECOND);
  return client;
}

beforeEach(() => {
  vi.useFakeTimers();
  saved.clear();
});
afterEach(() => void vi.useRealTimers());

test('a list that was scrolled far comes back with its first three pages', async () => {
  await startApp({ venues: { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] } });
  const restarted = await startApp();
  expect(restarted.getQueryData(['venues'])).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

test('an old reply is dropped, however often the app has started since', async () => {
  await startApp({ bill: 'old' });
  for (const visit of ['second', 'third']) {
    vi.setSystemTime(Date.now() + 8 * DAY);
    await startApp({ me: visit });
  }
  const restarted = await startApp();
  expect(restarted.getQueriesData({})).toEqual([[['me'], 'third']]);
});
