import {
  getEffectiveSettings,
  PAID_SETTING_FEATURES,
  paidSettingsSchema,
  type PaidSettings,
  type ParsedRequest,
} from '@nearlight/common';
import { getCurrentUser } from '../account/getCurrentUser';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { syncPresenceWithAccount } from '../pulse/presence';
import { removeCardFromAllFeeds } from '../pulse/removeCard';
import { getProfiles } from './collections';

/** Switching a setting off needs no subscription. */
function checkSettingAccess(context: RequestContext, changes: Partial<PaidSettings>): void {
  for (const field of paidSettingsSchema.keyof().options) {
    if (changes[field]) requireFeature(context, PAID_SETTING_FEATURES[field]);
  }
}

export async function updatePaidSettings(
  context: RequestContext,
  changes: ParsedRequest<'updatePaidSettings'>,
): Promise<void> {
  const { database, userId, now } = context;

  await database.runTransaction(async (transaction) => {
    const [user, profileSnapshot] = await Promise.all([
      getCurrentUser(context, transaction),
      transaction.get(getProfiles(database).doc(userId)),
    ]);
    const profile = profileSnapshot.data();
    if (profile === undefined) throw new Error(`Active user ${userId} has no profile.`);
    checkSettingAccess({ ...context, user }, changes);

    const settings = { ...getEffectiveSettings(profile, user, now), ...changes };
    transaction.update(profileSnapshot.ref, settings);
  });

  if (changes.invisible !== undefined) await syncPresenceWithAccount(context, userId);
  if (changes.invisible) await removeCardFromAllFeeds(context, userId);
}
