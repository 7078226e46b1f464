import type { HideScope, TargetKey, User } from '@nearlight/common';
import { callFunction } from '../../../test/context';
import { database } from '../../../test/database';
import { createUsersWithChat, getChatSummary, listMessages, sendText } from '../../../test/messages';
import { callAsModerator, createModerator, reportAndReview } from '../../../test/moderation';
import { seedMoment } from '../../../test/moments';
import { listNotifications } from '../../../test/notifications';
import { createUser } from '../../../test/users';
import { getProfiles } from '../../profile/collections';
import { getPendingContent } from '../pendingContent';

const reason = 'Harassment';
let moderator: User;

const restoreContent = (target: TargetKey) => callAsModerator('restoreContent', moderator, { ...target, reason });
const getProfile = async ({ id }: User) => (await getProfiles(database).doc(id).get()).data();
const listFlags = async () => (await getPendingContent(database).get()).docs.map((snapshot) => snapshot.data());

beforeEach(async () => {
  moderator = await createModerator();
});

/** The recipient reports the sender from their chat, and the moderator hides with `scope`. */
async function hideFromChat(scope: HideScope = 'target') {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await sendText(recipient, chatId, 'Please stop');
  await sendText(sender, chatId, 'Rude message');
  const summaryBefore = await getChatSummary(recipient, chatId);
  const target = { targetType: 'user', targetId: sender.id } as const;
  const review = await reportAndReview(recipient, target, chatId);
  await sendText(recipient, chatId, 'Reported');
  await callAsModerator('hideContent', moderator, { review, scope, reason });
  return { sender, recipient, chatId, target, summaryBefore };
}

describe('a hidden profile', () => {
  it('leaves its chat listed and paused, with the unread count', async () => {
    const { recipient, chatId, summaryBefore } = await hideFromChat();

    expect(await getChatSummary(recipient, chatId)).toMatchObject({
      isPaused: true,
      unreadCount: summaryBefore.unreadCount,
    });
  });

  it('receives no message', async () => {
    const { recipient, chatId } = await hideFromChat();

    await expect(sendText(recipient, chatId)).rejects.toMatchObject({ reason: 'chatPaused' });
  });

  it('can still be unmatched', async () => {
    const { recipient, chatId } = await hideFromChat();

    await callFunction('unmatchUser', recipient, { chatId });

    expect(await getChatSummary(recipient, chatId)).toBeUndefined();
  });

  it('resumes its chat when it is restored', async () => {
    const { recipient, chatId, target } = await hideFromChat();

    await restoreContent(target);

    expect(await getChatSummary(recipient, chatId)).toMatchObject({ isPaused: false });
  });

  it('keeps the line breaks of its bio when it is restored', async () => {
    const text = { displayName: 'Max', bio: 'First line\n\nSecond line' };
    const user = await createUser({ profile: text });
    const review = await reportAndReview(await createUser(), { targetType: 'user', targetId: user.id });
    await callAsModerator('hideContent', moderator, { review, reason });

    await restoreContent(review);

    expect(await getProfile(user)).toMatchObject(text);
  });

  it('keeps its chat paused after a suspension and a reinstatement', async () => {
    const { sender, recipient, chatId } = await hideFromChat();

    await callAsModerator('suspendUser', moderator, { userId: sender.id, reason });
    await callAsModerator('reinstateUser', moderator, { userId: sender.id, reason });

    expect(await getChatSummary(recipient, chatId)).toMatchObject({ isPaused: true });
  });
});

describe('the rewrite of a hidden profile', () => {
  async function rewriteHiddenProfile(bio = 'A new bio.') {
    const { target, ...chat } = await hideFromChat();
    const { displayName, bio: hiddenBio } = await getProfile(chat.sender);
    await callFunction('saveProfile', chat.sender, { displayName: 'Renamed', bio });
    return { ...chat, hiddenText: { displayName, bio: hiddenBio }, review: { ...target, reviewedUntil: Date.now() } };
  }

  it('does not let its owner write again', async () => {
    const { sender, chatId } = await rewriteHiddenProfile();

    await expect(sendText(sender, chatId)).rejects.toMatchObject({ reason: 'chatPaused' });
  });

  it('is published, and resumes the chat, when a moderator approves it', async () => {
    const { sender, chatId, review } = await rewriteHiddenProfile();

    await callAsModerator('dismissReview', moderator, { review, reason });

    expect(await getProfile(sender)).toMatchObject({ moderationState: 'ok', isRewritePending: false });
    expect(await sendText(sender, chatId)).toMatchObject({ senderId: sender.id });
  });

  it('stays hidden when a moderator rejects it', async () => {
    const { sender, review } = await rewriteHiddenProfile();

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await getProfile(sender)).toMatchObject({ moderationState: 'hidden', isRewritePending: false });
  });

  it('is not approved by a moderator who saw an earlier version', async () => {
    const { sender, review } = await rewriteHiddenProfile();
    await callFunction('saveProfile', sender, { bio: 'An unseen bio.' }, { now: review.reviewedUntil + 1 });

    const approval = callAsModerator('dismissReview', moderator, { review, reason });

    await expect(approval).rejects.toMatchObject({ reason: 'alreadyResolved' });
  });

  it('is replaced by the hidden text when the profile is restored', async () => {
    const { sender, hiddenText, review } = await rewriteHiddenProfile();

    await restoreContent(review);

    expect(await getProfile(sender)).toMatchObject({ ...hiddenText, moderationState: 'ok', isRewritePending: false });
  });

  it('is not published by a restoration after its rejection', async () => {
    const { sender, hiddenText, review } = await rewriteHiddenProfile();
    await callAsModerator('hideContent', moderator, { review, reason });

    await restoreContent(review);

    expect(await getProfile(sender)).toMatchObject({ ...hiddenText, moderationState: 'ok' });
  });

  it('leaves the queue when the profile is restored', async () => {
    const { review } = await rewriteHiddenProfile();

    await restoreContent(review);

    expect(await listFlags()).toEqual([]);
  });

  it('stays queued as a flag after a restoration if the content check matched it', async () => {
    const { review } = await rewriteHiddenProfile('I am 16 years old');

    await restoreContent(review);

    expect(await listFlags()).toMatchObject([{ isUnderage: true, isRewrite: false }]);
  });

  it('stays pending when a moderator acts on an earlier report only', async () => {
    const { sender, recipient, target } = await hideFromChat();
    const review = await reportAndReview(recipient, target);
    await callFunction('saveProfile', sender, { bio: 'An unseen bio.' }, { now: review.reviewedUntil + 1 });

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await getProfile(sender)).toMatchObject({ isRewritePending: true });
  });

  it('is no longer pending after a suspension has resolved it', async () => {
    const { sender, review } = await rewriteHiddenProfile();

    await callAsModerator('suspendUser', moderator, { userId: sender.id, review, reason });

    expect(await getProfile(sender)).toMatchObject({ moderationState: 'hidden', isRewritePending: false });
  });
});

describe('hiding the messages of a report from a chat', () => {
  it("removes only the reported user's messages", async () => {
    const { chatId } = await hideFromChat('targetAndMessages');

    expect((await listMessages(chatId)).map(({ body }) => body)).toEqual(['Please stop', null, 'Reported']);
  });

  it('can leave the profile published', async () => {
    const { sender } = await hideFromChat('messages');

    expect(await getProfile(sender)).toMatchObject({ moderationState: 'ok' });
  });
});

describe('a hidden Moment', () => {
  async function createHiddenMoment() {
    const author = await createUser();
    const { id: targetId } = await seedMoment(author);
    const review = await reportAndReview(await createUser(), { targetType: 'moment', targetId });
    await callAsModerator('hideContent', moderator, { review, reason });
    return { author, review };
  }

  it('notifies its author', async () => {
    const { author, review } = await createHiddenMoment();

    expect(await listNotifications(author)).toMatchObject([{ kind: 'momentHidden', momentId: review.targetId }]);
  });

  it('loses that notification when it is restored', async () => {
    const { author, review } = await createHiddenMoment();

    await restoreContent(review);

    expect(await listNotifications(author)).toEqual([]);
  });
});
