import type { User } from '@nearlight/common';
import { getPresences } from '../src/pulse/collections';
import { getProfiles } from '../src/profile/collections';
import { getUsers } from '../src/account/collections';
import { buildPresence } from '../src/pulse/presence';
import { createBlocks, getRegionBlocks } from '../src/pulse/searchIndex/indexBlocks';
import { createIndexEntry, INDEX_NAMES } from '../src/pulse/searchIndex/indexEntry';
import { getRegionId } from '../src/pulse/searchIndex/regions';
import { database } from './database';
import { HOME_CELL, type NearbyUserOptions } from './presence';
import { buildProfile, buildUser } from './users';

const USERS_PER_BATCH = 150;

/** Like createNearbyUsers, but with a few commits for any count, one index block a region, and no wallets. */
export async function seedNearbyUsers(
  count: number,
  getOptions: (index: number) => NearbyUserOptions = () => ({}),
): Promise<User[]> {
  const now = Date.now();
  const records = Array.from({ length: count }, (_, index) => {
    const { cell = HOME_CELL, presence: presenceFields, profile: profileFields, ...userFields } = getOptions(index);
    const user = buildUser(userFields);
    const profile = buildProfile(user.id, profileFields);
    const presence = {
      ...buildPresence(user, profile, cell, now),
      isAnnounced: true,
      indexVersion: now,
      ...presenceFields,
    };
    return { user, profile, presence, regionId: getRegionId(cell) };
  });

  for (let offset = 0; offset < count; offset += USERS_PER_BATCH) {
    const batch = database.batch();
    for (const { user, profile, presence } of records.slice(offset, offset + USERS_PER_BATCH)) {
      batch.set(getUsers(database).doc(user.id), user);
      batch.set(getProfiles(database).doc(user.id), profile);
      batch.set(getPresences(database).doc(user.id), presence);
    }
    await batch.commit();
  }

  const batch = database.batch();
  for (const regionId of new Set(records.map((record) => record.regionId))) {
    const presences = records.filter((record) => record.regionId === regionId).map((record) => record.presence);
    for (const indexName of INDEX_NAMES) {
      const entries = presences.flatMap((presence) => createIndexEntry(indexName, presence, now) ?? []);
      if (entries.length > 0) createBlocks(batch, getRegionBlocks(database, indexName, regionId), entries, true);
    }
  }
  await batch.commit();
  return records.map((record) => record.user);
}
