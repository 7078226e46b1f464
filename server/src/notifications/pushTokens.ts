import type { ParsedRequest } from '@nearlight/common';
import { deleteInBatches } from '../core/batches';
import type { PublicRequestContext, RequestContext } from '../core/context';
import { createKeyedHash } from '../core/identifiers';
import { getPushTokens } from './collections';

export const MAX_DEVICES_PER_USER = 10;

/** Takes the token from any account that had it. Drops the device's previous token, and the oldest excess devices. */
export async function registerPushToken(
  context: RequestContext,
  { platform, token, registrationId }: ParsedRequest<'registerPushToken'>,
): Promise<void> {
  const { database, userId, now } = context;
  const reference = getPushTokens(database).doc(createKeyedHash(context, 'pushToken', token));

  await database.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getPushTokens(database).where('userId', '==', userId));
    const otherTokens = docs.filter(({ id }) => id !== reference.id);
    const keptTokens = otherTokens
      .filter((snapshot) => snapshot.data().registrationId !== registrationId)
      .sort((a, b) => b.data().updatedAt - a.data().updatedAt)
      .slice(0, MAX_DEVICES_PER_USER - 1);
    for (const snapshot of otherTokens) {
      if (!keptTokens.includes(snapshot)) transaction.delete(snapshot.ref);
    }
    transaction.set(reference, { platform, token, userId, registrationId, updatedAt: now });
  });
}

export async function unregisterPushToken(
  { database }: PublicRequestContext,
  { registrationId }: ParsedRequest<'unregisterPushToken'>,
): Promise<void> {
  await deleteInBatches(getPushTokens(database).where('registrationId', '==', registrationId));
}
