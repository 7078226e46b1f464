import { HOUR_MS, type User } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { seedMoment, seedReply } from '../../test/moments';
import { callSendSpark, createSpark } from '../../test/sparks';
import { createUser } from '../../test/users';
import { getChats, getMessages } from '../chat/collections';
import { getMoments, getReplies, type Moment, type MomentReply } from '../moments/collections';

let author: User;
let replier: User;
let moment: Moment;
let reply: MomentReply;

beforeEach(async () => {
  [author, replier] = await Promise.all([createUser(), createUser()]);
  moment = await seedMoment(author, { createdAt: Date.now() - HOUR_MS });
  reply = await seedReply(moment, replier);
});

async function acceptNewSpark(sender: User, recipient: User, momentId: string | null): Promise<string> {
  const sparkId = await createSpark(sender, recipient, { momentId });
  return (await callFunction('acceptSpark', recipient, { sparkId })).chatId;
}

async function crossSparks(first: User, second: User, secondMomentId: string | null): Promise<string> {
  await createSpark(first, second);
  const response = await callSendSpark(second, first, { momentId: secondMomentId });
  if (response.outcome !== 'accepted') throw new Error(`Got outcome=${response.outcome}; expected accepted.`);
  return response.chatId;
}

async function readChatOpening(chatId: string) {
  const [chat, messages] = await Promise.all([
    getChats(database).doc(chatId).get(),
    getMessages(database, chatId).get(),
  ]);
  return { momentId: chat.data()?.momentId, messageIds: messages.docs.map(({ id }) => id) };
}

describe('a chat', () => {
  it.each<[string, () => Promise<string>]>([
    ["the author's Spark for the reply", () => acceptNewSpark(author, replier, moment.id)],
    ["the replier's Spark for the Moment", () => acceptNewSpark(replier, author, moment.id)],
    ["the author's Spark without a Moment", () => acceptNewSpark(author, replier, null)],
    ["the replier's Spark without a Moment", () => acceptNewSpark(replier, author, null)],
    ['crossed Sparks without a Moment', () => crossSparks(replier, author, null)],
    [
      'a Spark for a Moment without a reply',
      async () => acceptNewSpark(replier, author, (await seedMoment(author)).id),
    ],
  ])('opens with the reply after %s', async (_, openChat) => {
    expect(await readChatOpening(await openChat())).toEqual({ momentId: moment.id, messageIds: [reply.id] });
  });

  it('opens with a reply that was written after the Spark', async () => {
    const sparkId = await createSpark(author, replier);
    const laterReply = await seedReply(await seedMoment(replier), author);

    const { chatId } = await callFunction('acceptSpark', replier, { sparkId });

    expect(await readChatOpening(chatId)).toMatchObject({ messageIds: [laterReply.id] });
  });

  it("prefers the reply to the crossing Spark's Moment to a later one", async () => {
    await seedReply(await seedMoment(author), replier);

    const chatId = await crossSparks(replier, author, moment.id);

    expect(await readChatOpening(chatId)).toMatchObject({ messageIds: [reply.id] });
  });

  it('opens with the Moment alone when the reply is hidden', async () => {
    await getReplies(database).doc(reply.id).update({ moderationState: 'hidden' });

    const chatId = await acceptNewSpark(author, replier, moment.id);

    expect(await readChatOpening(chatId)).toEqual({ momentId: moment.id, messageIds: [] });
  });

  it('opens empty when the Moment is hidden', async () => {
    await getMoments(database).doc(moment.id).update({ moderationState: 'hidden' });

    const chatId = await acceptNewSpark(author, replier, null);

    expect(await readChatOpening(chatId)).toEqual({ momentId: null, messageIds: [] });
  });

  it("does not open with a third user's reply", async () => {
    const chatId = await acceptNewSpark(await createUser(), author, moment.id);

    expect(await readChatOpening(chatId)).toMatchObject({ messageIds: [] });
  });
});

describe('getSparkOpenings', () => {
  function getOpenings(caller: User, otherUser: User, momentId: string | null) {
    return callFunction('getSparkOpenings', caller, { keys: [{ userId: otherUser.id, momentId }] });
  }

  it("returns the caller's own reply with its Moment, and neither a cell nor a band", async () => {
    const { id, authorId, text, createdAt, expiresAt } = moment;

    expect((await getOpenings(replier, author, null)).openings).toEqual([
      {
        key: { userId: author.id, momentId: null },
        moment: { id, authorId, text, createdAt, expiresAt },
        reply: { id: reply.id, senderId: replier.id, text: reply.text },
      },
    ]);
  });

  it('returns nothing to a third user who names the replier', async () => {
    expect(await getOpenings(await createUser(), replier, moment.id)).toEqual({ openings: [] });
  });

  it('returns nothing after a block', async () => {
    await callFunction('blockUser', author, { userId: replier.id });

    expect(await getOpenings(replier, author, moment.id)).toEqual({ openings: [] });
  });
});
