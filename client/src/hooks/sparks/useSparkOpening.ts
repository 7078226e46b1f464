import type { OpeningKey } from '@nearlight/common';
import { formatOpeningKey, openingLookup } from '../../stores/sparks/openingLookup';
import { useLookup } from '../moments/useMomentPreview';

/** The Moment and the reply with which a chat with `key.userId` would open. */
export function useSparkOpening(key: OpeningKey | null) {
  const { status, value: opening } = useLookup(openingLookup, key && formatOpeningKey(key));
  return { status, opening };
}
