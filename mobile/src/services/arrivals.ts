import type { InboxEntry } from '@samobranka/core/contract/inbox';

/**
 * Makes a function that takes the inbox's first page again and again, and gives what has arrived
 * since and is worth an alert, oldest first. Nothing in the first page that it sees is new.
 */
export function trackArrivals(): (newestFirst: InboxEntry[]) => InboxEntry[] {
  let seen: Set<string> | undefined;
  return (newestFirst) => {
    const known = (seen ??= new Set(newestFirst.map(({ id }) => id)));
    const arrivals = newestFirst.filter(({ id }) => !known.has(id));
    arrivals.forEach(({ id }) => known.add(id));
    return arrivals.filter(({ read, muted }) => !read && !muted).reverse();
  };
}
