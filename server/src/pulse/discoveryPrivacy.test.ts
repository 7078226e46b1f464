import { calculateMatchScore, PULSE_PAGE_SIZE, type Profile } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { listNotifications, createNearbySubscriber } from '../../test/notifications';
import { getCellInBand, getPulseFeed, HOME_CELL } from '../../test/presence';
import { findCollectionsContaining } from '../../test/scanDatabase';
import { seedNearbyUsers } from '../../test/seedNearbyUsers';
import { createUser } from '../../test/users';

const TRAITS = {
  interests: ['hiking', 'books', 'coffee'],
  intentions: ['dating'],
  languages: ['en'],
} satisfies Partial<Profile>;
const VIEWER_PROFILE = { ...TRAITS, gender: 'woman' } satisfies Partial<Profile>;
/** Nobody's gender is nonBinary, so that word can come only from datingGenders. */
const OTHER_PROFILE = { ...TRAITS, gender: 'man', datingGenders: ['woman', 'nonBinary'] } satisfies Partial<Profile>;
const OTHER_CELL = getCellInBand(5);
const SCORE = calculateMatchScore(TRAITS, TRAITS, 5);

/** Everything that the viewer received from a live arrival, an alert, Pulse, Split and the cards by id. */
let receivedText: string;

beforeEach(async () => {
  const viewer = await createNearbySubscriber({ profile: VIEWER_PROFILE });
  await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
  await callFunction('sendHeartbeat', await createUser({ profile: OTHER_PROFILE }), { cell: OTHER_CELL });
  const liveData = [await getPulseFeed(viewer.id), await listNotifications(viewer)];

  await seedNearbyUsers(PULSE_PAGE_SIZE, () => ({ cell: OTHER_CELL, profile: OTHER_PROFILE }));
  const feed = await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
  const responses = [
    feed,
    (await database.doc(`pulseFeeds/${viewer.id}`).get()).data(),
    await callFunction('getPulsePage', viewer, { cursor: feed.nextCursor }),
    await callFunction('getSplitPairs', viewer, { cell: HOME_CELL }),
    await callFunction('getProfileCards', viewer, { userIds: feed.userIds }),
  ];
  receivedText = JSON.stringify([liveData, responses]);
});

it('the trace covers the cards and the alert', () => {
  expect(receivedText).toMatch(/"gender":"man".*"kind":"nearby"/);
});

it('a viewer receives no cell, datingGenders or score', () => {
  expect(receivedText).not.toMatch(new RegExp(`\\br\\d+c\\d+\\b|datingGenders|nonBinary|score|:${SCORE}\\b`, 'i'));
});

it('no document holds a score', async () => {
  expect(await findCollectionsContaining(['score', 'Score', `:${SCORE},`, `:${SCORE}}`, `,${SCORE},`])).toEqual([]);
});

it('datingGenders are stored only in profiles and in server-only copies', async () => {
  expect(await findCollectionsContaining(['nonBinary'])).toEqual(['indexBlocks', 'presence', 'profiles']);
});
