import { REPLIES_PAGE_SIZE, OWN_MOMENTS_PAGE_SIZE } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { seedMoment, seedReply } from '../../test/moments';
import { createUser } from '../../test/users';

let sender;
let author;
let moment;

function listReplies(caller, cursor = null) {
  return callFunction('listMomentReplies', caller, { momentId: moment.id, cursor });
}

async function getReplies(caller) {
  return (await callFunction('getMomentReplies', caller, { keys: [{ momentId: moment.id, senderId: sender.id }] }))
    .replies;
}

beforeEach(async () => {
  [sender, author] = await Promise.all([createUser(), createUser()]);
  moment = await seedMoment(author);
});

describe('listMomentReplies', () => {
  it('pages through the replies, newest first', async () => {
    const replies = await Promise.all(
      Array.from({ length: REPLIES_PAGE_SIZE + 2 }, async (_, index) =>
        seedReply(moment, await createUser(), { createdAt: moment.createdAt - index }),
      ),
    );

    const first = await listReplies(author);
    const second = await listReplies(author, first.nextCursor);

    expect([...first.replies, ...second.replies].map((reply) => reply.id)).toEqual(replies.map((reply) => reply.id));
    expect(second.nextCursor).toBeNull();
  });

  it('returns nothing to a user who is not the author', async () => {
    await seedReply(moment, sender);

    expect(await listReplies(await createUser())).toEqual({ replies: [], nextCursor: null });
  });

  it('omits the reply of a blocked sender', async () => {
    await seedReply(moment, sender);
    await callFunction('blockUser', author, { userId: sender.id });

    expect((await listReplies(author)).replies).toEqual([]);
  });

  it('omits a hidden reply', async () => {
    await seedReply(moment, sender, { moderationState: 'hidden' });

    expect((await listReplies(author)).replies).toEqual([]);
  });
});

describe('getMomentReplies', () => {
  it("returns a reply with its sender's card to the author", async () => {
    const { text } = await seedReply(moment, sender);

    expect(await getReplies(author)).toMatchObject([{ text, sender: { userId: sender.id } }]);
  });

  it('returns nothing to a user who is not the author', async () => {
    await seedReply(moment, sender);

    expect(await getReplies(await createUser())).toEqual([]);
  });
});

describe('listOwnMoments', () => {
  it("returns only the caller's unexpired Moments, with their replies", async () => {
    const reply = await seedReply(moment, sender);
    await seedMoment(sender);
    await seedMoment(author, { expiresAt: Date.now() - 1 });

    const { moments } = await callFunction('listOwnMoments', author, {});

    expect(moments).toMatchObject([{ id: moment.id, replies: [{ id: reply.id }] }]);
  });

  it('marks a Moment that a moderator has hidden', async () => {
    const { id } = await seedMoment(sender, { moderationState: 'hidden' });

    expect((await callFunction('listOwnMoments', sender, {})).moments).toMatchObject([{ id, isHidden: true }]);
  });

  it('returns the Moments in pages', async () => {
    await Promise.all(Array.from({ length: OWN_MOMENTS_PAGE_SIZE }, () => seedMoment(author)));

    const first = await callFunction('listOwnMoments', author, {});
    const second = await callFunction('listOwnMoments', author, { cursor: first.nextCursor });

    expect([first.moments.length, second.moments.length, second.nextCursor]).toEqual([OWN_MOMENTS_PAGE_SIZE, 1, null]);
  });
});
