import {
  getAreaId,
  getCellId,
  getCellIdsByBand,
  type DistanceBand,
  type PulseFeed,
  type User,
} from '@nearlight/common';
import { getPresences, getPulseFeeds, type Presence } from '../src/pulse/collections';
import { buildPresence } from '../src/pulse/presence';
import { mergeAfterWrite } from '../src/pulse/searchIndex/mergeBlocks';
import { writePresence } from '../src/pulse/writePresence';
import { createPublicContext } from './context';
import { database } from './database';
import { buildProfile, createUser, getProfile, type UserOptions } from './users';

export const HOME_CELL = getCellId({ latitude: 52.52, longitude: 13.405 });

export const FAR_CELL = getCellId({ latitude: 48.137, longitude: 11.575 });

const cellsByBand = getCellIdsByBand(HOME_CELL);

/** Returns a cell in `band` of HOME_CELL. Consecutive indexes give different cells. */
export function getCellInBand(band: DistanceBand, index = 0): string {
  const cells = cellsByBand[band];
  return cells[index % cells.length] ?? HOME_CELL;
}

/** Stores the presence that a heartbeat would, without announcing an arrival. */
export async function createPresence(user: User, cell = HOME_CELL, overrides: Partial<Presence> = {}): Promise<void> {
  const profile = await getProfile(user.id);
  if (profile === undefined) throw new Error(`User ${user.id} has no profile.`);
  const presence = { ...buildPresence(user, profile, cell, Date.now()), isAnnounced: true, ...overrides };
  const context = createPublicContext();
  const regions = await database.runTransaction(async (transaction) => {
    const previous = (await transaction.get(getPresences(database).doc(user.id))).data();
    return writePresence(context, transaction, { previous, next: presence });
  });
  await Promise.all(regions.map((region) => mergeAfterWrite(context, region)));
}

/** Stores the default profile's presence as 1.1.0 did: without the later fields, and without an index entry. */
export async function storeLegacyPresence(user: User, cell: string, acceptsNearbyAlerts = false): Promise<void> {
  const { interests, intentions, languages } = buildProfile(user.id);
  await database.doc(`presence/${user.id}`).set({
    formatVersion: 1,
    userId: user.id,
    cell,
    areaId: getAreaId(cell),
    updatedAt: Date.now(),
    interests,
    intentions,
    languages,
    age: 30,
    verified: false,
    invisibleUntil: 0,
    isAnnounced: true,
    acceptsNearbyAlerts,
  });
}

export interface NearbyUserOptions extends UserOptions {
  cell?: string;
  presence?: Partial<Presence>;
}

export async function createNearbyUser({ cell, presence, ...options }: NearbyUserOptions = {}): Promise<User> {
  const user = await createUser(options);
  await createPresence(user, cell, presence);
  return user;
}

export function createNearbyUsers(
  count: number,
  getOptions: (index: number) => NearbyUserOptions = () => ({}),
): Promise<User[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => createNearbyUser(getOptions(index))));
}

export async function getPresence(userId: string): Promise<Presence | undefined> {
  return (await getPresences(database).doc(userId).get()).data();
}

export async function getPulseFeed(userId: string): Promise<PulseFeed | undefined> {
  return (await getPulseFeeds(database).doc(userId).get()).data();
}
