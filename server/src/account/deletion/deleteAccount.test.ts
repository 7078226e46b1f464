import { DAY_MS, MINUTE_MS, REPORTING_PERIOD_MS } from '@nearlight/common';
import { getAuth } from 'firebase-admin/auth';
import { WriteBatch } from 'firebase-admin/firestore';
import { createTestAdapters } from '../../../test/adapters';
import { createChat } from '../../../test/chats';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { copyMessage, createFilledAccount, OWN_TEXT, requestDeletion } from '../../../test/filledAccount';
import { createJpeg, uploadBytes } from '../../../test/media';
import { createUsersWithChat, getChatSummary, listMessages, sendText } from '../../../test/messages';
import { fileReport, listReports } from '../../../test/moderation';
import { seedMoment } from '../../../test/moments';
import { listNotifications } from '../../../test/notifications';
import { createNearbyUser, getPulseFeed, HOME_CELL } from '../../../test/presence';
import { findCollectionsContaining, listDeclaredCollections } from '../../../test/scanDatabase';
import { createUser, getProfile, getUser } from '../../../test/users';
import { getMessages } from '../../chat/collections';
import { getBlocks } from '../../moderation/collections';
import { getAccountDeletions } from '../collections';
import { continueAccountDeletions, DELETION_RETRY_DELAY_MS } from './deleteAccount';

const FINAL_RUN_DELAY_MS = REPORTING_PERIOD_MS + MINUTE_MS;
const LONG_TIMEOUT_MS = 120_000;

const COLLECTIONS_WITHOUT_USER_DATA = {
  accountDeletions: 'Exists only during a deletion.',
  emailRestrictions: 'Exists only after a deletion, and holds no user id.',
  mediaObjects: 'Bytes only. A test below counts them.',
  migrations: 'A completion time only.',
  pushReceipts: 'An expiry time only.',
  queueAlerts: 'A time only.',
  signInCodes: 'Expires after 10 minutes.',
  signInMailCounts: 'A total for each hour.',
};

/** These hold user data only during a moderator's action. The hold and reinstatement tests cover their erasure. */
const MODERATOR_ACTION_COLLECTIONS = ['evidenceHolds', 'heldContent', 'pairBackups'];

function runJobAfter(delayMs, overrides = {}) {
  return continueAccountDeletions(createPublicContext({ now: Date.now() + delayMs, ...overrides }));
}

function findTraces({ user, emailHash }) {
  return findCollectionsContaining([user.id, emailHash, OWN_TEXT]);
}

async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

function silenceErrorLog() {
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation(() => {});
}

afterEach(() => jest.restoreAllMocks());

describe('an account with data in every collection', () => {
  let account;

  beforeEach(async () => {
    account = await createFilledAccount();
  }, LONG_TIMEOUT_MS);

  // A new collection fails this test until createFilledAccount fills it, and the tests below until a step deletes it.
  it('covers every collection that the server declares', async () => {
    const expectedCollections = listDeclaredCollections().filter(
      (id) => !(id in COLLECTIONS_WITHOUT_USER_DATA) && !MODERATOR_ACTION_COLLECTIONS.includes(id),
    );

    expect(await findTraces(account)).toEqual(expectedCollections);
  });

  it('keeps only what the privacy page states during the reporting period', async () => {
    await requestDeletion(account.user);

    expect(await findTraces(account)).toEqual([
      'accountDeletions',
      'auditLog',
      'blocks',
      'chats',
      'emailAccounts',
      'filedReports',
      'hiddenContent',
      'inheritedBlocks',
      'media',
      'messages',
      'pairs',
      'pendingContent',
      'reports',
      'users',
    ]);
  });

  it('leaves only its id in another user’s block after the reporting period', async () => {
    await requestDeletion(account.user);

    await runJobAfter(FINAL_RUN_DELAY_MS);

    expect(await findTraces(account)).toEqual(['blocks']);
    expect(await findCollectionsContaining([OWN_TEXT])).toEqual([]);
    expect((await getBlocks(database).get()).docs.map((block) => block.data().blockerId)).toEqual([account.blocker.id]);
    expect(await countDocuments(database.collection('mediaObjects'))).toBe(0);
    await expect(getAuth().getUser(account.user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it(
    'is erased by a job that is interrupted one write later on each run',
    async () => {
      silenceErrorLog();
      const { commit } = WriteBatch.prototype;
      let remainingCommitCount = 0;
      jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function commitOrFail() {
        return remainingCommitCount-- > 0 ? commit.call(this) : Promise.reject(new Error('Interrupted.'));
      });
      await requestDeletion(account.user);

      let runCount = 0;
      while (await getUser(account.user.id)) {
        remainingCommitCount = ++runCount;
        await runJobAfter(FINAL_RUN_DELAY_MS + runCount * DELETION_RETRY_DELAY_MS);
      }

      expect(runCount).toBeGreaterThan(5);
      expect(await findTraces(account)).toEqual(['blocks']);
    },
    LONG_TIMEOUT_MS,
  );
});

describe('deleteAccount', () => {
  it.each(['onboarding', 'active', 'ineligible', 'suspended'] as const)('accepts status=%s', async (status) => {
    const user = await createUser({ status });

    await requestDeletion(user);

    expect(await getUser(user.id)).toMatchObject({ status: 'deleted' });
  });

  it('rejects any other confirmation', async () => {
    const response = callFunction('deleteAccount', await createUser(), { confirmation: 'DELET' });

    await expect(response).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  it('rejects a retry with accountDeleted', async () => {
    const user = await createUser();
    await requestDeletion(user);

    await expect(requestDeletion(user)).rejects.toMatchObject({ reason: 'accountDeleted' });
  });

  it("drops an adult's birth date, time zone and tier at once", async () => {
    const user = await createUser({ tier: 'pro' });

    await requestDeletion(user);

    expect(await getUser(user.id)).toMatchObject({ birthDate: null, timeZone: 'UTC', tier: 'free' });
  });

  it("removes the card from another user's open Pulse feed", async () => {
    const [user, viewer] = await Promise.all([createNearbyUser(), createNearbyUser()]);
    await callFunction('refreshPulse', viewer, { cell: HOME_CELL });

    await requestDeletion(user);

    expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [] });
  });

  it("clears the badges of the user's unread message", async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(sender, chatId);

    await requestDeletion(sender);

    expect(await getChatSummary(recipient, chatId)).toBeUndefined();
    expect(await listNotifications(recipient)).toEqual([]);
  });

  it('leaves the ended chat reportable', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(sender, chatId, 'Send me money');
    await requestDeletion(sender);

    await fileReport(recipient, { targetType: 'conversation', targetId: chatId });

    expect(await listReports()).toMatchObject([{ evidence: { entries: [{ text: 'Send me money' }] } }]);
  });
});

describe('continueAccountDeletions', () => {
  it('keeps the ended chat until the reporting period is over', async () => {
    const { sender, chatId } = await createUsersWithChat();
    await sendText(sender, chatId);
    await requestDeletion(sender);

    await runJobAfter(REPORTING_PERIOD_MS - DAY_MS);

    expect(await listMessages(chatId)).toHaveLength(1);
  });

  it("leaves the other user's own data", async () => {
    const { sender, recipient } = await createUsersWithChat();
    const moment = await seedMoment(recipient);
    await requestDeletion(sender);

    await runJobAfter(FINAL_RUN_DELAY_MS);

    expect(await getProfile(recipient.id)).toBeDefined();
    expect(await findCollectionsContaining([moment.id])).toEqual(['moments']);
  });

  it('removes what a request in flight wrote after the deletion', async () => {
    const user = await createUser();
    await requestDeletion(user);
    await seedMoment(user);

    await runJobAfter(FINAL_RUN_DELAY_MS);

    expect(await findCollectionsContaining([user.id])).toEqual([]);
  });

  it('removes the chat that a request in flight opened, without waiting for the reporting period', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    await requestDeletion(user);
    const chatId = await createChat(otherUser, user);

    await runJobAfter(DELETION_RETRY_DELAY_MS);

    expect(await getChatSummary(otherUser, chatId)).toBeUndefined();
  });

  it('finishes other deletions while one keeps failing', async () => {
    silenceErrorLog();
    const [failingUser, otherUser] = await Promise.all([createUser(), createUser()]);
    await uploadBytes(failingUser, 'image', await createJpeg());
    const adapters = createTestAdapters();
    adapters.mediaStore.delete = () => Promise.reject(new Error('Unavailable.'));
    await requestDeletion(failingUser, { adapters });
    await requestDeletion(otherUser);

    await runJobAfter(FINAL_RUN_DELAY_MS, { adapters });

    expect((await getAccountDeletions(database).get()).docs.map(({ id }) => id)).toEqual([failingUser.id]);
  });

  it(
    'erases a chat of 10,000 messages',
    async () => {
      const { sender, chatId } = await createUsersWithChat();
      await copyMessage(await sendText(sender, chatId), 9_999);
      await requestDeletion(sender);
      expect(await countDocuments(getMessages(database, chatId))).toBe(10_000);

      await runJobAfter(FINAL_RUN_DELAY_MS);

      expect(await findCollectionsContaining([sender.id, chatId])).toEqual([]);
    },
    LONG_TIMEOUT_MS,
  );
});
