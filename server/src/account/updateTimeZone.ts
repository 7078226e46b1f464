import type { ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { getUsers } from './collections';

/** The wallet's next reset is already fixed, so the new zone applies from the one after it. */
export async function updateTimeZone(
  { database, userId }: RequestContext,
  { timeZone }: ParsedRequest<'updateTimeZone'>,
): Promise<void> {
  await getUsers(database).doc(userId).update({ timeZone });
}
