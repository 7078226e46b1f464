import { HOUR_MS, interestSchema, intentionSchema, languageSchema, MINUTE_MS } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { HOME_CELL } from '../../../test/presence';
import { createUser } from '../../../test/users';
import { createBlocks, getRegionBlocks, LARGE_BLOCK_ENTRY_COUNT, readLatestEntries } from './indexBlocks';
import type { IndexEntry } from './indexEntry';
import { mergeAfterWrite, mergeRegion } from './mergeBlocks';
import { readIndex } from './readIndex';
import { getRegionId } from './regions';

const NOW = Date.parse('2027-01-10T12:00Z');
const region = getRegionBlocks(database, 'present', getRegionId(HOME_CELL));

function createEntry(overrides: Partial<IndexEntry> = {}): IndexEntry {
  return {
    userId: randomUUID(),
    version: NOW + 1,
    cell: HOME_CELL,
    age: 30,
    verified: false,
    interests: ['hiking', 'books', 'coffee'],
    intentions: ['friendship'],
    languages: ['en'],
    gender: null,
    datingGenders: [],
    activeAt: NOW,
    invisibleUntil: 0,
    expiresAt: NOW + HOUR_MS,
    ...overrides,
  };
}

/** Stores one block for each list. */
async function storeBlocks(...entryLists: IndexEntry[][]): Promise<void> {
  const batch = database.batch();
  for (const entries of entryLists) createBlocks(batch, region, entries, true);
  await batch.commit();
}

function createContext() {
  return createPublicContext({ now: NOW });
}

async function listIndexedIds(): Promise<string[]> {
  return (await readIndex(createContext(), 'present', HOME_CELL, 1)).entries.map((entry) => entry.userId);
}

async function listBlockIds(): Promise<string[]> {
  return (await region.get()).docs.map(({ id }) => id);
}

it('a block returns the largest possible entry unchanged', async () => {
  const entry = createEntry({
    age: 120,
    verified: true,
    interests: interestSchema.options.slice(-10),
    intentions: intentionSchema.options,
    languages: languageSchema.options,
    gender: 'nonBinary',
    datingGenders: ['woman', 'man', 'nonBinary'],
    invisibleUntil: NOW + MINUTE_MS,
  });
  await storeBlocks([entry]);
  expect(readLatestEntries((await region.get()).docs)).toEqual([entry]);
});

it('entries that exceed one document are split into blocks', async () => {
  await storeBlocks(Array.from({ length: 10_000 }, () => createEntry({ languages: languageSchema.options })));
  expect(await listIndexedIds()).toHaveLength(10_000);
});

it('a second heartbeat in the same minute writes no block', async () => {
  const user = await createUser();
  for (const now of [NOW, NOW + 1000]) await callFunction('sendHeartbeat', user, { cell: HOME_CELL }, { now });
  expect((await region.get()).size).toBe(1);
});

describe('concurrent searches', () => {
  const readIndexes = () => Promise.all([1, 2, 3].map(() => readIndex(createContext(), 'present', HOME_CELL, 1)));

  it('backfill a region once', async () => {
    await readIndexes();
    expect((await region.get()).size).toBe(1);
  });

  it('that have read the same blocks rewrite a region once', async () => {
    const createEntries = () => Array.from({ length: LARGE_BLOCK_ENTRY_COUNT / 2 }, () => createEntry());
    await storeBlocks(createEntries(), createEntries(), createEntries());
    const [first, second] = await readIndexes();
    await first.mergeBlocks();
    const blockIds = await listBlockIds();

    await second.mergeBlocks();

    expect(await listBlockIds()).toEqual(blockIds);
  });
});

describe('a merge', () => {
  it('replaces three small blocks with one', async () => {
    await storeBlocks([createEntry()], [createEntry()], [createEntry()]);
    await mergeAfterWrite(createContext(), region);
    expect((await region.get()).docs.map((snapshot) => readLatestEntries([snapshot]).length)).toEqual([3]);
  });

  it('of small blocks keeps a departure that overrides an entry in a large block', async () => {
    const entries = Array.from({ length: LARGE_BLOCK_ENTRY_COUNT }, () => createEntry());
    await storeBlocks(entries, [{ ...entries[0], version: NOW + 2, expiresAt: 0 }], [createEntry()], [createEntry()]);

    await mergeAfterWrite(createContext(), region);

    expect(await listIndexedIds()).not.toContain(entries[0].userId);
  });

  it('rewrites the whole region when the small blocks make a large one', async () => {
    const createEntries = () => Array.from({ length: LARGE_BLOCK_ENTRY_COUNT - 1 }, () => createEntry());
    await storeBlocks([...createEntries(), createEntry()], createEntries(), [createEntry()], [createEntry()]);
    await mergeAfterWrite(createContext(), region);
    expect((await region.get()).size).toBe(1);
  });

  it('loses no entry to a concurrent merge', async () => {
    await storeBlocks([createEntry()], [createEntry()], [createEntry()]);
    await Promise.all([1, 2, 3].map(() => mergeRegion(createContext(), region)));
    expect(await listIndexedIds()).toHaveLength(3);
  });
});
