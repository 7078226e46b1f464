import useSWRSubscription, { type SWRSubscriptionOptions } from 'swr/subscription';
import { listenToQuery } from '../services/listenToQuery';
import type { LiveQuery } from '../services/queries';

interface LiveResult<Model> {
  documents: Model[];
  isOffline: boolean;
}

/** `documents` is undefined until the server has responded. `keepPreviousData` keeps a list on screen while its count grows. */
export function useLiveQuery<Model>(
  { key, query, count, schema }: LiveQuery<Model>,
  { keepPreviousData = false } = {},
) {
  const { data, error } = useSWRSubscription(
    key,
    (_key, { next }: SWRSubscriptionOptions<LiveResult<Model>, Error>) => {
      let documents: Model[] | undefined;
      return listenToQuery(
        query,
        count,
        ({ snapshots, isFromCache }) => {
          // A snapshot from the cache can be partial or empty, which must not read as "nothing to review".
          if (!isFromCache) {
            const result = schema.array().safeParse(snapshots.map((snapshot) => snapshot.data()));
            // A page that was opened before a deployment can meet a newer format.
            if (!result.success) return next(result.error);
            documents = result.data;
          }
          if (documents !== undefined) next(null, { documents, isOffline: isFromCache });
        },
        next,
      );
    },
    { keepPreviousData },
  );
  return { documents: data?.documents, isOffline: data?.isOffline ?? false, error };
}
