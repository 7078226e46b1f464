import type { EvidenceHold } from '@nearlight/common';
import { queryHoldOfUser } from '../services/queries';
import { useLiveQuery } from './useLiveQuery';

/** Returns undefined while it loads, and null when `userId` has no hold. */
export function useHold(userId: string): EvidenceHold | null | undefined {
  const { documents } = useLiveQuery(queryHoldOfUser(userId));
  return documents && (documents[0] ?? null);
}
