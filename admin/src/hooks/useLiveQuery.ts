import { onSnapshot } from 'firebase/firestore';
import useSWRSubscription, { type SWRSubscriptionOptions } from 'swr/subscription';
import type { LiveQuery } from '../services/queries';

interface LiveResult<Model> {
  documents: Model[];
  isOffline: boolean;
}

/** `documents` is undefined until the server has answered. `keepPreviousData` keeps a list on screen while its limit grows. */
export function useLiveQuery<Model>({ key, query, schema }: LiveQuery<Model>, { keepPreviousData = false } = {}) {
  const { data, error } = useSWRSubscription(
    key,
    (_key, { next }: SWRSubscriptionOptions<LiveResult<Model>, Error>) => {
      let documents: Model[] | undefined;
      return onSnapshot(
        query,
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          // A snapshot from the cache can be partial or empty, which must not read as "nothing to review".
          if (!metadata.fromCache) documents = docs.map((snapshot) => schema.parse(snapshot.data()));
          if (documents !== undefined) next(null, { documents, isOffline: metadata.fromCache });
        },
        next,
      );
    },
    { keepPreviousData },
  );
  return { documents: data?.documents, isOffline: data?.isOffline ?? false, error };
}
