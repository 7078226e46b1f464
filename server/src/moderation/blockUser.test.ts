import { MAX_BLOCK_COUNT, SPARK_COOLDOWN_MS, SPARK_LIFETIME_MS } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callBlockUser, callUnblockUser, getVisibility, listBlocks, mira, sam } from '../../test/blockSteps';
import { createChat } from '../../test/chats';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { createNotification, listNotifications } from '../../test/notifications';
import { getPulseFeed, HOME_CELL } from '../../test/presence';
import { createSpark } from '../../test/sparks';
import { createUser } from '../../test/users';
import { getChats, getChatSummaries } from '../chat/collections';
import { getSparks } from '../sparks/collections';
import { getBlocks } from './collections';
import { getHiddenUsers } from './hiddenUserPages';

describe.each(['blockUser', 'unmatchUser'] as const)('%s', (name) => {
  let chatId: string;

  beforeEach(async () => {
    chatId = await createChat(sam, mira);
  });

  const separateUsers = () => (name === 'blockUser' ? callBlockUser(sam, mira) : callFunction(name, sam, { chatId }));

  it('hides each user’s card from the other', async () => {
    await separateUsers();

    expect(await getVisibility()).toEqual([false, false]);
  });

  it('removes each user from the other’s Pulse feed', async () => {
    for (const user of [sam, mira]) await callFunction('refreshPulse', user, { cell: HOME_CELL });
    expect((await getPulseFeed(mira.id))?.userIds).toEqual([sam.id]);

    await separateUsers();

    expect(await getPulseFeed(sam.id)).toMatchObject({ cards: [], userIds: [] });
    expect(await getPulseFeed(mira.id)).toMatchObject({ cards: [], userIds: [] });
  });

  it('closes the chat and removes it from both lists', async () => {
    await separateUsers();

    expect((await getChats(database).doc(chatId).get()).data()?.state).toBe('closed');
    expect((await getChatSummaries(database, sam.id).get()).size).toBe(0);
    expect((await getChatSummaries(database, mira.id).get()).size).toBe(0);
  });

  it('deletes the notifications between the two users only', async () => {
    const otherUser = await createUser();
    await createNotification(mira, { kind: 'message', actorId: sam.id, chatId });
    await createNotification(sam, { kind: 'message', actorId: mira.id, chatId });
    await createNotification(sam, { kind: 'nearby', actorId: otherUser.id });

    await separateUsers();

    expect(await listNotifications(mira)).toEqual([]);
    expect(await listNotifications(sam)).toMatchObject([{ actorId: otherUser.id }]);
  });

  it('accepts a retry', async () => {
    await separateUsers();

    await expect(separateUsers()).resolves.toEqual({});
  });
});

describe('blockUser', () => {
  it('cancels a pending Spark and makes it unreadable', async () => {
    await callFunction('sendSpark', mira, { toId: sam.id, source: 'pulse' });

    await callBlockUser(sam, mira);

    const { docs } = await getSparks(database).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ state: 'cancelled', readerIds: [] }]);
  });

  it('stores the name for the blocked list', async () => {
    await callBlockUser(sam, mira);

    expect(await listBlocks(sam)).toMatchObject([{ blockedId: mira.id, blockedName: 'Mira' }]);
  });

  it('does not reveal the name of a user who is hidden from the caller', async () => {
    await callBlockUser(mira, sam);

    await callBlockUser(sam, mira);

    expect(await listBlocks(sam)).toMatchObject([{ blockedName: null }]);
  });

  it('creates no hiddenUsers document for a deleted user', async () => {
    await callBlockUser(sam, await createUser({ status: 'deleted' }));

    expect((await getHiddenUsers(database).get()).size).toBe(0);
  });

  it('rejects the caller’s own id', async () => {
    await expect(callBlockUser(sam, sam)).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  it('rejects a block past the limit, and names the limit', async () => {
    const batch = database.batch();
    for (let index = 0; index < MAX_BLOCK_COUNT; index++) {
      batch.set(getBlocks(database).doc(), {
        blockerId: sam.id,
        blockedId: randomUUID(),
        blockedName: null,
        createdAt: 0,
      });
    }
    await batch.commit();

    await expect(callBlockUser(sam, mira)).rejects.toMatchObject({
      reason: 'blockLimitReached',
      details: { limit: MAX_BLOCK_COUNT },
    });
  });
});

describe('unblockUser', () => {
  it('makes the users visible to each other again', async () => {
    await callBlockUser(sam, mira);

    await callUnblockUser(sam, mira);

    expect(await getVisibility()).toEqual([true, true]);
    expect(await listBlocks(sam)).toEqual([]);
  });

  it('does not let the blocker repeat their own cancelled Spark sooner than an expired one', async () => {
    await createSpark(sam, mira);
    await callBlockUser(sam, mira);
    await callUnblockUser(sam, mira);

    await expect(createSpark(sam, mira)).rejects.toMatchObject({ reason: 'sparkCooldown' });
    const now = Date.now() + SPARK_LIFETIME_MS + SPARK_COOLDOWN_MS;
    await expect(createSpark(sam, mira, {}, { now })).resolves.toBeDefined();
  });

  it('gives the blocked user no cooldown, which would reveal the block', async () => {
    await createSpark(mira, sam);
    await callBlockUser(sam, mira);
    await callUnblockUser(sam, mira);

    await expect(createSpark(mira, sam)).resolves.toBeDefined();
  });

  it("gives the blocked user no cooldown at their cancelled Spark's expiresAt", async () => {
    await createSpark(mira, sam);
    await callBlockUser(sam, mira);
    await callUnblockUser(sam, mira);

    await expect(createSpark(mira, sam, {}, { now: Date.now() + SPARK_LIFETIME_MS })).resolves.toBeDefined();
  });

  it("omits the recipient from the blocker's Pulse during the cooldown of their cancelled Spark", async () => {
    await createSpark(sam, mira);
    await callBlockUser(sam, mira);
    await callUnblockUser(sam, mira);

    expect((await callFunction('refreshPulse', sam, { cell: HOME_CELL })).userIds).toEqual([]);
  });

  it('does not reopen the chat', async () => {
    const chatId = await createChat(sam, mira);
    await callBlockUser(sam, mira);

    await callUnblockUser(sam, mira);

    expect((await getChats(database).doc(chatId).get()).data()?.state).toBe('closed');
  });

  it('leaves the other user’s block in force', async () => {
    await callBlockUser(sam, mira);
    await callBlockUser(mira, sam);

    await callUnblockUser(sam, mira);

    expect(await getVisibility()).toEqual([false, false]);
  });

  it('does not let the blocked user lift the block', async () => {
    await callBlockUser(sam, mira);

    await callUnblockUser(mira, sam);

    expect(await getVisibility()).toEqual([false, false]);
  });
});
