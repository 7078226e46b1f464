import type { ReplyKey } from '@nearlight/common';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { startPolling } from '../../core/deviceStore';
import type { MomentLookup } from '../../stores/moments/createMomentLookup';
import { formatReplyKey, previewLookup, replyLookup } from '../../stores/moments/momentLookups';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

export type LookupStatus = 'loading' | 'available' | 'unavailable' | 'error';

export function useLookup<Value>(lookup: MomentLookup<Value>, key: string | null) {
  const { useStore, requestValue } = lookup;
  const value = useStore(({ entries }) => (key === null ? null : entries[key]?.value));
  const hasFailed = useStore(({ failedKeys }) => key !== null && failedKeys.includes(key));
  const refresh = useCallback(() => {
    if (key !== null) requestValue(key);
  }, [key, requestValue]);
  useRefreshOnFocus(refresh);
  useFocusEffect(useCallback(() => startPolling(refresh), [refresh]));

  let status: LookupStatus = hasFailed ? 'error' : 'loading';
  if (value !== undefined) status = value === null ? 'unavailable' : 'available';
  return { status, value: value ?? null, refresh };
}

/** A Moment's text by id. It is `unavailable` for a null id, and once the Moment is expired, deleted or hidden. */
export function useMomentPreview(momentId: string | null) {
  const { value: moment, ...lookup } = useLookup(previewLookup, momentId);
  return { ...lookup, moment };
}

/** A reply to one of the user's own Moments, with the same states. */
export function useMomentReply(key: ReplyKey | null) {
  const { value: reply, ...lookup } = useLookup(replyLookup, key && formatReplyKey(key));
  return { ...lookup, reply };
}
