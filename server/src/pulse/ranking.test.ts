import {
  getCellId,
  PULSE_PAGE_SIZE,
  type Position,
  type PulseFilters,
  type PulsePage,
  type User,
} from '@nearlight/common';
import { callFunction, createPublicContext } from '../../test/context';
import {
  createResidents,
  findRegionCorner,
  getUserOptions,
  scoreByBruteForce,
  type Resident,
} from '../../test/randomCity';
import { seedNearbyUsers } from '../../test/seedNearbyUsers';
import { createUser } from '../../test/users';
import { purgePulseData } from './purgePulseData';

const SEED = 20_270_111;
const USER_COUNT = 150;
const MOVE_COUNT = 20;
const SIGN_OUT_COUNT = 5;
/** Beyond the range of a search, so that some users are out of it. */
const CITY_RADIUS_KM = 32;

const FILTERS: Partial<PulseFilters>[] = [
  {},
  { maxBand: 5 },
  { intentions: ['dating'] },
  { minAge: 30, maxAge: 40 },
  { languages: ['tr', 'fi'] },
  { verifiedOnly: true },
  { minMatch: 50 },
  { maxBand: 10, intentions: ['chat', 'dating'], maxAge: 60, languages: ['en'], verifiedOnly: true, minMatch: 20 },
];

/** Seeds a city, then moves and signs out some of its users, which merges blocks. Returns who remains, by user id. */
async function createCity(centre: Position, seed: number): Promise<Map<string, Resident>> {
  const residents = createResidents(USER_COUNT, centre, CITY_RADIUS_KM, seed);
  const users = await seedNearbyUsers(USER_COUNT, (index) => ({
    ...getUserOptions(residents[index]),
    cell: residents[index].cell,
  }));
  const residentsById = new Map(users.map((user, index) => [user.id, residents[index]]));

  for (const [index, { cell }] of createResidents(MOVE_COUNT, centre, 2 * CITY_RADIUS_KM, seed + 1).entries()) {
    await callFunction('sendHeartbeat', users[index], { cell });
    residents[index].cell = cell;
    if (index === MOVE_COUNT / 2) await purgePulseData(createPublicContext());
  }
  for (const user of users.slice(-SIGN_OUT_COUNT)) {
    await callFunction('endPresence', user, {});
    residentsById.delete(user.id);
  }
  return residentsById;
}

async function readAllPages(viewer: User, cell: string, filters: Partial<PulseFilters>): Promise<string[][]> {
  const pages: PulsePage[] = [await callFunction('refreshPulse', viewer, { cell, filters })];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await callFunction('getPulsePage', viewer, { cursor: pages.at(-1).nextCursor }));
  }
  return pages.map(({ cards }) => cards.map((card) => card.userId));
}

it.each<[string, Position, number]>([
  ['in Berlin', { latitude: 52.52, longitude: 13.405 }, SEED],
  ['on the corner of four regions', findRegionCorner({ latitude: -33.9, longitude: 18.4 }), SEED + 10],
  ['on the date line', { latitude: -16.8, longitude: 179.99 }, SEED + 20],
  ['near the pole', { latitude: 89.3, longitude: 0 }, SEED + 30],
])('every filter returns the brute-force ranking of a random city %s', async (_, centre, seed) => {
  const residentsById = await createCity(centre, seed);
  const viewers = createResidents(FILTERS.length, centre, 0, seed + 2);

  for (const [index, filters] of FILTERS.entries()) {
    const viewer = await createUser({
      ...getUserOptions(viewers[index]),
      tier: 'pro',
      profile: { ...viewers[index].profile, invisible: true },
    });
    const getScore = (userId: string) => scoreByBruteForce(viewers[index], residentsById.get(userId), filters);
    const expectedIds = [...residentsById.keys()].filter((userId) => getScore(userId) !== null);
    const expectedScores = expectedIds.map(getScore).sort((first, second) => second - first);

    const pages = await readAllPages(viewer, getCellId(centre), filters);

    expect({ filters, ids: pages.flat().toSorted() }).toEqual({ filters, ids: expectedIds.toSorted() });
    expect({ filters, scores: pages.flat().map(getScore) }).toEqual({ filters, scores: expectedScores });
    expect(pages[0]).toHaveLength(Math.min(PULSE_PAGE_SIZE, expectedIds.length));
  }
});
