import { assertFails } from '@firebase/rules-unit-testing';
import { database } from '../database';
import { createUser } from '../users';
import { setUpRules } from './rulesEnvironment';

const { connectAs, connectSignedOut } = setUpRules();

const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'dismissals',
  'emailAccounts',
  'emailRestrictions',
  'filedReports',
  'hiddenUsers',
  'inheritedBlocks',
  'media',
  'mediaObjects',
  'migrations',
  'momentReplies',
  'moments',
  'nearbyAlerts',
  'pairBackups',
  'pairs',
  'passkeyChallenges',
  'passkeys',
  'presence',
  'pulseIndex/present_g0c0/indexBlocks',
  'pulseSearches',
  'pushReceipts',
  'pushTokens',
  'queueAlerts',
  'rateLimits',
  'signInCodes',
  'signInMailCounts',
  'splitDecks',
  'splitPicks',
];

describe.each(SERVER_ONLY_COLLECTIONS)('%s', (collection) => {
  let user, path;

  beforeEach(async () => {
    user = await createUser();
    path = `${collection}/${user.id}`;
    await database.doc(path).set({ userId: user.id });
  });

  it('is not readable by the user whom it is about', async () => {
    await assertFails(connectAs(user).doc(path).get());
  });

  it('is not writable by the user whom it is about', async () => {
    await assertFails(connectAs(user).doc(path).set({ userId: user.id }));
  });

  it('is not readable by a moderator', async () => {
    await assertFails(connectAs(user, { moderator: true }).collection(collection).limit(1).get());
  });

  it('is not readable when signed out', async () => {
    await assertFails(connectSignedOut().doc(path).get());
  });
});
