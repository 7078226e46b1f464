import { ApiError, SPARK_LIFETIME_MS } from '@nearlight/common';
import { Query } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { callFunction, createContext, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { seedMoment } from '../../test/moments';
import { createSpark, getSpark } from '../../test/sparks';
import { createUser, getWallet } from '../../test/users';
import { getUsers } from '../account/collections';
import { getChats } from '../chat/collections';
import { getNotifications } from '../notifications/collections';
import { getProfiles } from '../profile/collections';
import { expireSparks } from './expireSparks';
import { acceptSpark } from './respondToSpark';

async function createPendingSpark(now = Date.now()) {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  return { sender, recipient, sparkId: await createSpark(sender, recipient, {}, { now }) };
}

describe('acceptSpark', () => {
  it('rejects a caller whose profile a moderator has hidden', async () => {
    const { recipient, sparkId } = await createPendingSpark();
    await getProfiles(database).doc(recipient.id).update({ moderationState: 'hidden' });

    await expect(callFunction('acceptSpark', recipient, { sparkId })).rejects.toMatchObject({
      reason: 'senderProfileHidden',
    });
  });

  it('opens no chat for a caller who was deleted after the authorization', async () => {
    const { recipient, sparkId } = await createPendingSpark();
    await getUsers(database).doc(recipient.id).update({ status: 'deleted' });

    await expect(acceptSpark(createContext(recipient), { sparkId })).rejects.toThrow(ApiError);

    expect((await getChats(database).get()).size).toBe(0);
  });

  it('opens a chat that knows the Spark and its Moment', async () => {
    const [sender, recipient] = await Promise.all([createUser(), createUser()]);
    const { id: momentId } = await seedMoment(recipient);
    const sparkId = await createSpark(sender, recipient, { momentId });

    const { chatId } = await callFunction('acceptSpark', recipient, { sparkId });

    expect((await getChats(database).doc(chatId).get()).data()).toMatchObject({ state: 'open', sparkId, momentId });
    expect(await getSpark(sparkId)).toMatchObject({ state: 'accepted', chatId });
  });

  it('notifies the sender', async () => {
    const { sender, recipient, sparkId } = await createPendingSpark();

    const { chatId } = await callFunction('acceptSpark', recipient, { sparkId });

    const { docs } = await getNotifications(database, sender.id).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ kind: 'sparkAccepted', chatId }]);
  });

  it('returns the same chat when it is repeated', async () => {
    const { recipient, sparkId } = await createPendingSpark();

    const firstResponse = await callFunction('acceptSpark', recipient, { sparkId });

    expect(await callFunction('acceptSpark', recipient, { sparkId })).toEqual(firstResponse);
  });

  it('rejects a declined Spark', async () => {
    const { recipient, sparkId } = await createPendingSpark();
    await callFunction('declineSpark', recipient, { sparkId });

    await expect(callFunction('acceptSpark', recipient, { sparkId })).rejects.toMatchObject({
      reason: 'sparkNotPending',
    });
  });

  it('rejects a Spark whose sender has been suspended', async () => {
    const { sender, recipient, sparkId } = await createPendingSpark();
    await getUsers(database).doc(sender.id).update({ status: 'suspended' });

    await expect(callFunction('acceptSpark', recipient, { sparkId })).rejects.toMatchObject({
      reason: 'userUnavailable',
    });
  });
});

describe('declineSpark', () => {
  it('can be repeated', async () => {
    const { recipient, sparkId } = await createPendingSpark();

    await callFunction('declineSpark', recipient, { sparkId });
    await callFunction('declineSpark', recipient, { sparkId });

    expect(await getSpark(sparkId)).toMatchObject({ state: 'declined', chatId: null });
  });
});

describe.each(['acceptSpark', 'declineSpark'] as const)('%s', (name) => {
  it.each(['sender', 'third user'])('responds to the %s as it does for an unknown id', async (role) => {
    const { sender, sparkId } = await createPendingSpark();
    const caller = role === 'sender' ? sender : await createUser();
    const getReason = (id: string) => callFunction(name, caller, { sparkId: id }).catch(({ reason }) => reason);

    expect([await getReason(sparkId), await getReason(randomUUID())]).toEqual(['userUnavailable', 'userUnavailable']);
  });

  it('rejects a Spark after 72 hours, before the job has run', async () => {
    const { recipient, sparkId } = await createPendingSpark(Date.now() - SPARK_LIFETIME_MS);

    await expect(callFunction(name, recipient, { sparkId })).rejects.toMatchObject({ reason: 'sparkNotPending' });
  });

  it('throws userUnavailable for a sender who has blocked the caller', async () => {
    const { sender, recipient, sparkId } = await createPendingSpark();
    await callFunction('blockUser', sender, { userId: recipient.id });

    await expect(callFunction(name, recipient, { sparkId })).rejects.toMatchObject({ reason: 'userUnavailable' });
  });
});

describe('expireSparks', () => {
  it('expires only Sparks that are 72 hours old', async () => {
    const now = Date.now();
    const older = await createPendingSpark(now - SPARK_LIFETIME_MS);
    const newer = await createPendingSpark(now - SPARK_LIFETIME_MS + 1);

    await expireSparks(createPublicContext({ now }));

    expect([await getSpark(older.sparkId), await getSpark(newer.sparkId)]).toMatchObject([
      { state: 'expired' },
      { state: 'pending' },
    ]);
  });

  it('expires the other Sparks when one is accepted after its query', async () => {
    const [accepted, ignored] = [await createPendingSpark(), await createPendingSpark()];
    const runQuery = Query.prototype.get;
    jest.spyOn(Query.prototype, 'get').mockImplementationOnce(async function (this: Query) {
      const snapshot = await runQuery.call(this);
      await callFunction('acceptSpark', accepted.recipient, { sparkId: accepted.sparkId });
      return snapshot;
    });

    await expireSparks(createPublicContext({ now: Date.now() + SPARK_LIFETIME_MS }));

    expect([await getSpark(accepted.sparkId), await getSpark(ignored.sparkId)]).toMatchObject([
      { state: 'accepted' },
      { state: 'expired' },
    ]);
  });

  it('refunds nothing', async () => {
    const { sender } = await createPendingSpark(Date.now() - SPARK_LIFETIME_MS);

    await expireSparks(createPublicContext());

    expect(await getWallet(sender.id)).toMatchObject({ dailyUsed: 1, packBalance: 0 });
  });
});
