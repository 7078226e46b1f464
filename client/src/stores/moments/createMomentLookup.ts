import { MAX_MOMENT_LOOKUP_COUNT, SECOND_MS, timestampSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import { SessionEndedError } from '../../core/apiErrors';
import { getNow } from '../../core/clock';
import { createRequestBatcher } from '../../core/createRequestBatcher';
import { logUnexpectedError } from '../../core/logError';
import { selectNewestEntries } from '../../core/selectNewestEntries';

const MAX_AGE_MS = 30 * SECOND_MS;
const MAX_SAVED_ENTRY_COUNT = 200;

interface LookupState<Value> {
  /** `value` is null when the content is unavailable. */
  entries: Record<string, { value: Value | null; fetchedAt: number }>;
  failedKeys: string[];
}

interface LookupOptions<Value> {
  name: string;
  valueSchema: z.ZodType<Value>;
  getKey: (value: Value) => string;
  getAuthorId: (value: Value) => string;
  /** Resolves to the values that exist. */
  fetchValues: (keys: string[]) => Promise<Value[]>;
}

function clearValues<Value>(entries: LookupState<Value>['entries'], shouldClear: (value: Value) => boolean) {
  return Object.fromEntries(
    Object.entries(entries).map(([key, entry]) => [
      key,
      entry.value !== null && shouldClear(entry.value) ? { value: null, fetchedAt: getNow() } : entry,
    ]),
  );
}

/** Creates a saved cache of expiring content by key. The lookups of one render share one request. */
export function createMomentLookup<Value>(options: LookupOptions<Value>) {
  const { name, valueSchema, getKey, getAuthorId, fetchValues } = options;
  const entriesSchema = z.record(z.string(), z.object({ value: valueSchema.nullable(), fetchedAt: timestampSchema }));
  const useStore = createAccountStore<LookupState<Value>>({
    name,
    initialState: { entries: {}, failedKeys: [] },
    schema: z.object({ entries: entriesSchema }),
    selectSavedState: ({ entries }) => ({ entries: selectNewestEntries(entries, MAX_SAVED_ENTRY_COUNT) }),
    removeUser: ({ entries }, userId) => ({ entries: clearValues(entries, (value) => getAuthorId(value) === userId) }),
  });

  function setValues(valuesByKey: [string, Value | null][]): void {
    const changes = Object.fromEntries(valuesByKey.map(([key, value]) => [key, { value, fetchedAt: getNow() }]));
    useStore.setState(({ entries }) => ({ entries: { ...entries, ...changes } }));
  }

  async function fetchBatch(keys: string[]): Promise<void> {
    const { entries: entriesAtRequest, failedKeys } = useStore.getState();
    useStore.setState({ failedKeys: failedKeys.filter((key) => !keys.includes(key)) });
    try {
      const values = await fetchValues(keys);
      // An entry that changed meanwhile, as by a block or a deletion, is newer than this response.
      const unchangedKeys = keys.filter((key) => useStore.getState().entries[key] === entriesAtRequest[key]);
      setValues(unchangedKeys.map((key) => [key, values.find((value) => getKey(value) === key) ?? null]));
    } catch (error) {
      if (error instanceof SessionEndedError) return;
      logUnexpectedError(`The lookup name=${name} failed.`, error);
      useStore.setState((state) => ({ failedKeys: [...state.failedKeys, ...keys] }));
    }
  }

  const { fetchKey } = createRequestBatcher(MAX_MOMENT_LOOKUP_COUNT, fetchBatch);

  return {
    useStore,

    /** Fetches the value unless its entry is fresh. */
    requestValue(key: string): void {
      const fetchedAt = useStore.getState().entries[key]?.fetchedAt ?? 0;
      if (getNow() - fetchedAt >= MAX_AGE_MS) fetchKey(key);
    },

    /** Caches a value that arrived with another response. It shows at once, and is confirmed on first use. */
    seedValue(value: Value): void {
      useStore.setState(({ entries }) => ({ entries: { ...entries, [getKey(value)]: { value, fetchedAt: 0 } } }));
    },

    removeValues(shouldRemove: (value: Value) => boolean): void {
      const { entries } = useStore.getState();
      if (!Object.values(entries).some(({ value }) => value !== null && shouldRemove(value))) return;
      useStore.setState({ entries: clearValues(entries, shouldRemove) });
    },
  };
}

export type MomentLookup<Value> = ReturnType<typeof createMomentLookup<Value>>;
