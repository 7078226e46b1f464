import { unpackEntries } from './entryCodec';
import type { BlockSnapshot } from './indexBlocks';
import type { IndexEntry } from './indexEntry';

/** An unpacked entry takes about 500 bytes. */
const MAX_CACHED_ENTRY_COUNT = 40_000;

/** By document path, oldest first. A block never changes, so its entries cannot be out of date. */
const entriesByPath = new Map<string, IndexEntry[]>();

function evictOldestBlocks(): void {
  let entryCount = [...entriesByPath.values()].reduce((sum, entries) => sum + entries.length, 0);
  for (const [path, entries] of entriesByPath) {
    if (entryCount <= MAX_CACHED_ENTRY_COUNT) return;
    entriesByPath.delete(path);
    entryCount -= entries.length;
  }
}

/** Unpacks a large block once in a process, since that takes longer than ranking it. Callers must not change the result. */
export function readBlockEntries(snapshot: BlockSnapshot): IndexEntry[] {
  const cachedEntries = entriesByPath.get(snapshot.ref.path);
  if (cachedEntries !== undefined) return cachedEntries;

  const block = snapshot.data();
  const entries = unpackEntries(block.entries);
  if (block.isLarge) {
    entriesByPath.set(snapshot.ref.path, entries);
    evictOldestBlocks();
  }
  return entries;
}
