import type { ServerContext } from '../core/context';
import { getPresences, type Presence } from './collections';
import { PRESENCE_LIFETIME_MS } from './presence';
import type { IdRange } from './searchOrder';

// Firestore limits an "in" filter to 30 values.
const MAX_CELLS_PER_QUERY = 30;

export interface ScanControl {
  /** Returns how many more presences the consumer expects to take. It sizes the next queries. */
  getBatchSize: () => number;
  /** Receives the billed reads of each query. */
  onRead?: (readCount: number) => void;
}

async function* queryCells(
  { database, now }: ServerContext,
  cells: string[],
  range: IdRange,
  { getBatchSize, onRead }: ScanControl,
): AsyncGenerator<Presence, void> {
  let { afterId } = range;
  for (;;) {
    const limit = getBatchSize();
    // Firestore allows 100 filters and sort orders, and counts each filter once per cell. Cursors are not counted.
    const { docs } = await getPresences(database)
      .where('cell', 'in', cells)
      .where('updatedAt', '>=', now - PRESENCE_LIFETIME_MS)
      .where('invisibleUntil', '<=', now)
      .orderBy('userId')
      .orderBy('updatedAt')
      .orderBy('invisibleUntil')
      .startAfter(afterId)
      .endBefore(range.beforeId)
      .limit(limit)
      .get();
    onRead?.(Math.max(1, docs.length));

    for (const snapshot of docs) {
      afterId = snapshot.id;
      yield snapshot.data();
    }
    if (docs.length < limit) return;
  }
}

/** Merges streams that are each ordered by userId. A stream is advanced only when its next value is needed. */
async function* mergeByUserId(streams: AsyncGenerator<Presence, void>[]): AsyncGenerator<Presence, void> {
  const heads: { presence: Presence; stream: AsyncGenerator<Presence, void> }[] = [];

  async function advanceStream(stream: AsyncGenerator<Presence, void>) {
    const result = await stream.next();
    if (!result.done) heads.push({ presence: result.value, stream });
  }

  await Promise.all(streams.map(advanceStream));
  for (;;) {
    const head = heads.sort((first, second) => (first.presence.userId < second.presence.userId ? -1 : 1)).shift();
    if (head === undefined) return;
    yield head.presence;
    await advanceStream(head.stream);
  }
}

/** Yields the fresh, visible presences in `cells`, range by range and by userId: never cell by cell. */
export async function* scanPresences(
  context: ServerContext,
  cells: string[],
  ranges: IdRange[],
  { getBatchSize, onRead }: ScanControl,
): AsyncGenerator<Presence, void> {
  const queryCount = Math.ceil(cells.length / MAX_CELLS_PER_QUERY);
  const cellGroups = Array.from({ length: queryCount }, (_, groupIndex) =>
    cells.filter((_cell, index) => index % queryCount === groupIndex),
  );
  const queryControl = { getBatchSize: () => Math.ceil(getBatchSize() / queryCount), onRead };

  for (const range of ranges) {
    yield* mergeByUserId(cellGroups.map((cellGroup) => queryCells(context, cellGroup, range, queryControl)));
  }
}
