/** Returns the `count` most recently fetched entries of a cache. */
export function selectNewestEntries<Entry extends { fetchedAt: number } | undefined>(
  entries: Record<string, Entry>,
  count: number,
): Record<string, Entry> {
  const newestFirst = Object.entries(entries).sort(([, a], [, b]) => (b?.fetchedAt ?? 0) - (a?.fetchedAt ?? 0));
  return Object.fromEntries(newestFirst.slice(0, count));
}
