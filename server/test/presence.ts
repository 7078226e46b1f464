import { getCellId, getCellIdsByBand, type DistanceBand, type PulseFeed, type User } from '@nearlight/common';
import { getPresences, getPulseFeeds, type Presence } from '../src/pulse/collections';
import { buildPresence } from '../src/pulse/presence';
import { database } from './database';
import { createUser, getProfile, type UserOptions } from './users';

export const HOME_CELL = getCellId({ latitude: 52.52, longitude: 13.405 });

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
  await getPresences(database).doc(user.id).set(presence);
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
