import { ApiError } from '@nearlight/common';
import type { ServerContext } from '../core/context';
import type { ModerationKind } from './moderateText';

/** Returns the state to publish `text` with, or throws `contentBlocked` naming the request's `field`. */
export function checkText(
  { adapters }: ServerContext,
  text: string,
  kind: ModerationKind,
  field: string,
): 'ok' | 'pending' {
  const result = adapters.moderateText(text, kind);
  if (result === 'blocked') throw new ApiError('contentBlocked', `Moderation blocked field=${field}.`, { field });
  return result;
}
