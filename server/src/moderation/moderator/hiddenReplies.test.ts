import type { TargetKey, User } from '@nearlight/common';
import { createChat } from '../../../test/chats';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { listMessages } from '../../../test/messages';
import {
  callAsModerator,
  createModerator,
  listReports,
  reportAndReview,
  seedNotifiedReply,
} from '../../../test/moderation';
import { listNotifications } from '../../../test/notifications';
import { createSpark } from '../../../test/sparks';
import { createUser } from '../../../test/users';
import { getReplies } from '../../moments/collections';
import { purgeMoments } from '../../moments/deleteMoments';

const reason = 'Harassment';
let moderator: User;

const restoreContent = (target: TargetKey) => callAsModerator('restoreContent', moderator, { ...target, reason });
const getReplyState = async ({ id }) => (await getReplies(database).doc(id).get()).data().moderationState;

beforeEach(async () => {
  moderator = await createModerator();
});

describe('a hidden reply', () => {
  async function createReportedReply() {
    const [author, sender] = await Promise.all([createUser(), createUser()]);
    const reply = await seedNotifiedReply(author, sender);
    const review = await reportAndReview(author, { targetType: 'momentReply', targetId: reply.id });
    return { author, sender, reply, review };
  }

  it('loses its notification', async () => {
    const { author, review } = await createReportedReply();

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await listNotifications(author)).toEqual([]);
  });

  it('gets the same notification back when it is restored', async () => {
    const { author, review } = await createReportedReply();
    const notificationsBefore = await listNotifications(author);
    await callAsModerator('hideContent', moderator, { review, reason });

    await restoreContent(review);

    expect(await listNotifications(author)).toEqual(notificationsBefore);
  });

  it('is also hidden as the first message of a chat', async () => {
    const { author, sender, reply, review } = await createReportedReply();
    const chatId = await createChat(author, sender, reply.momentId, reply);

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'hidden', body: null }]);
  });

  it('is also restored as the first message of a chat', async () => {
    const { author, sender, reply, review } = await createReportedReply();
    const chatId = await createChat(author, sender, reply.momentId, reply);
    await callAsModerator('hideContent', moderator, { review, reason });

    await restoreContent(review);

    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'ok', body: reply.text }]);
  });

  describe.each([
    ['deleted', ({ momentId, recipientId }) => callFunction('deleteMoment', { id: recipientId }, { momentId })],
    ['expired', ({ expiresAt }) => purgeMoments(createPublicContext({ now: expiresAt }))],
  ])('whose Moment is %s', (_state, removeMoment) => {
    async function hideRemovedReply() {
      const { author, sender, reply, review } = await createReportedReply();
      const chatId = await createChat(author, sender, reply.momentId, reply);
      await removeMoment(reply);
      await callAsModerator('hideContent', moderator, { review, reason });
      return { chatId, reply, review };
    }

    it('is hidden as the first message of a chat', async () => {
      const { chatId } = await hideRemovedReply();

      expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'hidden', body: null }]);
    });

    it('is restored as the first message of a chat', async () => {
      const { chatId, reply, review } = await hideRemovedReply();

      await restoreContent(review);

      expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'ok', body: reply.text }]);
    });
  });

  it('is hidden in the newest chat when it is reported from an ended one', async () => {
    const [author, sender] = await Promise.all([createUser(), createUser()]);
    const reply = await seedNotifiedReply(author, sender);
    const endedChatId = await createChat(author, sender, reply.momentId, reply);
    const review = await reportAndReview(author, { targetType: 'message', targetId: reply.id }, endedChatId);
    await callFunction('blockUser', author, { userId: sender.id });
    await callFunction('unblockUser', author, { userId: sender.id });
    const chatId = await createChat(author, sender, reply.momentId, reply);
    await callFunction('deleteMoment', author, { momentId: reply.momentId });

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'hidden', body: null }]);
  });
});

describe('the reply that a reported Spark shows', () => {
  async function reportSparkWithReply() {
    const [author, sender] = await Promise.all([createUser(), createUser()]);
    const reply = await seedNotifiedReply(author, sender);
    const sparkId = await createSpark(sender, author);
    return { author, reply, review: await reportAndReview(author, { targetType: 'spark', targetId: sparkId }) };
  }

  it('is in the evidence', async () => {
    const { reply } = await reportSparkWithReply();

    expect(await listReports()).toMatchObject([{ evidence: { entries: [{ text: reply.text }] } }]);
  });

  it('is hidden with the Spark', async () => {
    const { reply, review } = await reportSparkWithReply();

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await getReplyState(reply)).toBe('hidden');
  });

  it('is hidden in the chat of that Spark after its Moment is deleted', async () => {
    const { author, reply, review } = await reportSparkWithReply();
    const { chatId } = await callFunction('acceptSpark', author, { sparkId: review.targetId });
    await callFunction('deleteMoment', author, { momentId: reply.momentId });

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'hidden', body: null }]);
  });

  it('is restored with the Spark', async () => {
    const { reply, review } = await reportSparkWithReply();
    await callAsModerator('hideContent', moderator, { review, reason });

    await restoreContent(review);

    expect(await getReplyState(reply)).toBe('ok');
  });

  it('stays hidden after the restoration of the Spark if it was hidden by itself', async () => {
    const { author, reply, review } = await reportSparkWithReply();
    await callFunction('acceptSpark', author, { sparkId: review.targetId });
    const replyReview = await reportAndReview(author, { targetType: 'momentReply', targetId: reply.id });
    await callAsModerator('hideContent', moderator, { review: replyReview, reason });
    await callAsModerator('hideContent', moderator, { review, reason });

    await restoreContent(review);

    expect(await getReplyState(reply)).toBe('hidden');
  });
});
