import { REPORTING_PERIOD_MS, type User } from '@nearlight/common';
import { createChat } from '../../test/chats';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { requestDeletion } from '../../test/filledAccount';
import { callAsModerator, createModerator, fileReport } from '../../test/moderation';
import { seedMoment, seedReply } from '../../test/moments';
import { createNearbyUser, HOME_CELL } from '../../test/presence';
import { createSpark, getSpark } from '../../test/sparks';
import { createUser } from '../../test/users';
import { continueAccountDeletions } from '../account/deletion/deleteAccount';
import { getBlocks } from './collections';

let sam: User;
let mira: User;

beforeEach(async () => {
  [sam, mira] = await Promise.all([createUser(), createNearbyUser({ profile: { displayName: 'Mira' } })]);
});

/** The ways in which Mira becomes unavailable to Sam, who must not be able to tell them apart. */
const CAUSES = {
  'a block': () => callFunction('blockUser', mira, { userId: sam.id }),
  'a suspension': async () =>
    callAsModerator('suspendUser', await createModerator(), { userId: mira.id, reason: 'Spam' }),
  'a deletion': () => requestDeletion(mira),
  'a finished deletion': async () => {
    await requestDeletion(mira, { now: Date.now() - REPORTING_PERIOD_MS });
    await continueAccountDeletions(createPublicContext());
  },
};

async function listBlocks() {
  return (await getBlocks(database).where('blockerId', '==', sam.id).get()).docs.map((snapshot) => snapshot.data());
}

async function exportReports() {
  return (await callFunction('exportAccountData', sam, { cursor: null })).sections.reports;
}

describe.each(Object.entries(CAUSES))('after %s', (_cause, makeUnavailable) => {
  const createNamelessBlock = () => ({
    blockerId: sam.id,
    blockedId: mira.id,
    blockedName: null,
    createdAt: expect.any(Number),
  });

  it('a new block is listed without a name', async () => {
    await makeUnavailable();

    await callFunction('blockUser', sam, { userId: mira.id });

    expect(await listBlocks()).toEqual([createNamelessBlock()]);
  });

  it('an earlier block stays listed and loses its name', async () => {
    await callFunction('blockUser', sam, { userId: mira.id });

    await makeUnavailable();

    expect(await listBlocks()).toEqual([createNamelessBlock()]);
  });

  it('a new block leaves the ended conversation as it was', async () => {
    await createChat(sam, mira);
    await makeUnavailable();
    const listBefore = await callFunction('listEndedConversations', sam, {});

    await callFunction('blockUser', sam, { userId: mira.id });

    expect(await callFunction('listEndedConversations', sam, {})).toEqual(listBefore);
  });

  it('a block can be lifted', async () => {
    await callFunction('blockUser', sam, { userId: mira.id });
    await makeUnavailable();

    await callFunction('unblockUser', sam, { userId: mira.id });

    expect(await listBlocks()).toEqual([]);
  });

  it('a report of the user or of their content succeeds', async () => {
    const targetIds = {
      user: mira.id,
      moment: (await seedMoment(mira)).id,
      momentReply: (await seedReply(await seedMoment(sam), mira)).id,
      spark: await createSpark(mira, sam),
    };
    await makeUnavailable();

    for (const [targetType, targetId] of Object.entries(targetIds)) {
      await expect(fileReport(sam, { targetType, targetId, authorId: mira.id })).resolves.toEqual({});
    }
  });

  it.each(['acceptSpark', 'declineSpark'] as const)('%s rejects with userUnavailable', async (name) => {
    const sparkId = await createSpark(mira, sam);
    await makeUnavailable();

    await expect(callFunction(name, sam, { sparkId })).rejects.toMatchObject({ reason: 'userUnavailable' });
  });

  it('an accepted Spark is no longer readable', async () => {
    const sparkId = await createSpark(mira, sam);
    await callFunction('acceptSpark', sam, { sparkId });

    await makeUnavailable();

    expect((await getSpark(sparkId))?.readerIds ?? []).toEqual([]);
  });

  it('a reply rejects with momentUnavailable', async () => {
    const { id: momentId } = await seedMoment(mira);
    await makeUnavailable();

    const reply = callFunction('replyToMoment', sam, { momentId, text: 'Hello' });

    await expect(reply).rejects.toMatchObject({ reason: 'momentUnavailable' });
  });

  describe('a Split pair that was served earlier', () => {
    let otherUser: User;
    let pairId: string;

    beforeEach(async () => {
      otherUser = await createNearbyUser();
      pairId = (await callFunction('getSplitPairs', sam, { cell: HOME_CELL })).pairs[0].id;
      await makeUnavailable();
    });

    it('rejects a pick of the user with userUnavailable', async () => {
      const pick = callFunction('recordSplitPick', sam, { pairId, pickedId: mira.id });

      await expect(pick).rejects.toMatchObject({ reason: 'userUnavailable' });
    });

    it('counts a pick of the other card', async () => {
      expect(await callFunction('recordSplitPick', sam, { pairId, pickedId: otherUser.id })).toEqual({
        count: 1,
        isUnlocked: false,
      });
    });
  });

  it('the data export omits the records that involve the user', async () => {
    await createNearbyUser();
    const { pairs } = await callFunction('getSplitPairs', sam, { cell: HOME_CELL });
    await callFunction('recordSplitPick', sam, { pairId: pairs[0].id, pickedId: mira.id });
    await seedReply(await seedMoment(mira), sam);
    await createSpark(sam, mira);
    await makeUnavailable();

    const { sections } = await callFunction('exportAccountData', sam, { cursor: null });

    expect(sections).toMatchObject({ sentSparks: [], momentReplies: [], splitPicks: [] });
  });

  it('the data export keeps an earlier report', async () => {
    await fileReport(sam, { targetType: 'user', targetId: mira.id, note: 'Rude' });
    const reportsBefore = await exportReports();

    await makeUnavailable();

    expect(await exportReports()).toEqual(reportsBefore);
  });

  it('the data export holds a new report', async () => {
    await makeUnavailable();

    await fileReport(sam, { targetType: 'user', targetId: mira.id, reason: 'spam', note: 'Rude' });

    expect(await exportReports()).toEqual([{ reason: 'spam', note: 'Rude', createdAt: expect.any(String) }]);
  });
});
