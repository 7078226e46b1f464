import type { User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callFunction } from '../../../test/context';
import { database } from '../../../test/database';
import { PENDING_WORD } from '../../../test/fixedModeration';
import { downloadPath, sendImage } from '../../../test/media';
import {
  createUsersWithChat,
  createUsersWithUnlockedChat,
  getChatSummary,
  listMessages,
  sendText,
} from '../../../test/messages';
import {
  callAsModerator,
  createModerator,
  fileReport,
  listAuditEntries,
  listReports,
  reportAndReview,
} from '../../../test/moderation';
import { MOMENT_CELL, seedMoment, seedReply } from '../../../test/moments';
import { createNearbyUser, HOME_CELL } from '../../../test/presence';
import { createSpark, getSpark } from '../../../test/sparks';
import { createUser } from '../../../test/users';
import { getReplies } from '../../moments/collections';
import { getPulseFeeds } from '../../pulse/collections';
import { getPendingContent } from '../pendingContent';

const reason = 'Against the terms';
let moderator: User;

beforeEach(async () => {
  moderator = await createModerator('Robin');
});

async function createReportedMoment() {
  const [author, reporter] = await Promise.all([createUser(), createUser()]);
  const moment = await seedMoment(author);
  return { author, reporter, review: await reportAndReview(reporter, { targetType: 'moment', targetId: moment.id }) };
}

async function createHiddenMessage() {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const message = await sendText(sender, chatId, 'Rude message');
  const review = await reportAndReview(recipient, { targetType: 'message', targetId: message.id }, chatId);
  await callAsModerator('hideContent', moderator, { review, reason });
  return { recipient, chatId, review };
}

async function countVisibleMoments(viewer: User): Promise<number> {
  return (await callFunction('listMoments', viewer, { cell: MOMENT_CELL, cursor: null })).moments.length;
}

describe('dismissReview', () => {
  it('closes every report of the target and leaves the content', async () => {
    const { reporter, review } = await createReportedMoment();
    const secondReview = await reportAndReview(await createUser(), review);

    await callAsModerator('dismissReview', moderator, { review: secondReview, reason });

    expect(await listReports()).toMatchObject([{ state: 'dismissed' }, { state: 'dismissed' }]);
    expect(await countVisibleMoments(reporter)).toBe(1);
  });

  it('leaves open a report that the moderator has not seen', async () => {
    const { review } = await createReportedMoment();
    await fileReport(await createUser(), review, { now: review.reviewedUntil + 1 });

    await callAsModerator('dismissReview', moderator, { review, reason });

    expect(await listReports()).toMatchObject([{ state: 'dismissed' }, { state: 'open' }]);
  });

  it('approves pending content and takes it out of the queue', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const message = await sendText(sender, chatId, PENDING_WORD);
    const review = { targetType: 'message', targetId: message.id, reviewedUntil: Date.now() } as const;

    await callAsModerator('dismissReview', moderator, { review, reason });

    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'ok', body: PENDING_WORD }]);
    expect((await getPendingContent(database).get()).size).toBe(0);
  });

  it('requires a reason', async () => {
    const { review } = await createReportedMoment();

    const action = callAsModerator('dismissReview', moderator, { review, reason: '  ' });

    await expect(action).rejects.toMatchObject({ reason: 'textEmpty' });
  });
});

describe('hideContent', () => {
  it('removes a Moment from the feed', async () => {
    const { reporter, review } = await createReportedMoment();

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await countVisibleMoments(reporter)).toBe(0);
  });

  it('hides a reply', async () => {
    const recipient = await createUser();
    const reply = await seedReply(await seedMoment(recipient), await createUser());
    const review = await reportAndReview(recipient, { targetType: 'momentReply', targetId: reply.id });

    await callAsModerator('hideContent', moderator, { review, reason });

    expect((await getReplies(database).doc(reply.id).get()).data().moderationState).toBe('hidden');
  });

  it('removes the body from a message and from the chat list', async () => {
    const { recipient, chatId } = await createHiddenMessage();

    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'hidden', body: null }]);
    expect((await getChatSummary(recipient, chatId)).lastMessage.preview).toBe('');
  });

  it('makes an image unavailable to the recipient', async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
    const message = await sendImage(sender, chatId);
    const review = await reportAndReview(recipient, { targetType: 'message', targetId: message.id }, chatId);

    await callAsModerator('hideContent', moderator, { review, reason });

    const request = callFunction('getMediaUrl', recipient, { key: message.mediaKey });
    await expect(request).rejects.toMatchObject({ reason: 'mediaUnavailable' });
  });

  it('removes the message from an Ultra Spark', async () => {
    const [sender, recipient] = await Promise.all([createUser({ wallet: { ultraBalance: 1 } }), createUser()]);
    const sparkId = await createSpark(sender, recipient, { ultraMessage: 'Rude opener' });
    const review = await reportAndReview(recipient, { targetType: 'spark', targetId: sparkId });

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await getSpark(sparkId)).toMatchObject({ moderationState: 'hidden', message: null });
  });

  it('removes a profile from a live Pulse feed', async () => {
    const [author, viewer] = await Promise.all([createNearbyUser(), createUser()]);
    await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
    const readFeedUserIds = async () => (await getPulseFeeds(database).doc(viewer.id).get()).data().userIds;
    expect(await readFeedUserIds()).toEqual([author.id]);
    const review = await reportAndReview(viewer, { targetType: 'user', targetId: author.id });

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await readFeedUserIds()).toEqual([]);
  });

  it('resolves the reports of content that no longer exists', async () => {
    const { author, review } = await createReportedMoment();
    await callFunction('deleteMoment', author, { momentId: review.targetId });

    await callAsModerator('hideContent', moderator, { review, reason });

    expect(await listReports()).toMatchObject([{ state: 'actioned' }]);
  });
});

describe('restoreContent', () => {
  it('returns the body to a message and to the chat list', async () => {
    const { recipient, chatId, review } = await createHiddenMessage();

    await callAsModerator('restoreContent', moderator, { ...review, reason });

    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'ok', body: 'Rude message' }]);
    expect((await getChatSummary(recipient, chatId)).lastMessage.preview).toBe('Rude message');
  });

  it('rejects content that is not hidden', async () => {
    const { review } = await createReportedMoment();

    const action = callAsModerator('restoreContent', moderator, { ...review, reason });

    await expect(action).rejects.toMatchObject({ reason: 'alreadyResolved' });
  });
});

describe('every action', () => {
  it('writes one audit entry, also when the request is retried', async () => {
    const { author, review } = await createReportedMoment();
    const requestId = randomUUID();

    await callAsModerator('hideContent', moderator, { review, reason }, { requestId });
    await callAsModerator('hideContent', moderator, { review, reason }, { requestId });

    expect(await listAuditEntries()).toMatchObject([
      { action: 'hide', reason, moderatorName: 'Robin', authorId: author.id, resolvedItemCount: 1 },
    ]);
  });

  it('lets only one of two moderators act on an item', async () => {
    const { review } = await createReportedMoment();
    const otherModerator = await createModerator('Kim');

    const results = await Promise.allSettled([
      callAsModerator('hideContent', moderator, { review, reason }),
      callAsModerator('dismissReview', otherModerator, { review, reason }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'alreadyResolved' } },
    ]);
    expect(await listAuditEntries()).toHaveLength(1);
  });

  it('treats a report about the moderator as absent', async () => {
    const review = await reportAndReview(await createUser(), { targetType: 'user', targetId: moderator.id });

    const action = callAsModerator('dismissReview', moderator, { review, reason });

    await expect(action).rejects.toMatchObject({ reason: 'alreadyResolved' });
    expect(await listReports()).toMatchObject([{ state: 'open' }]);
  });
});

describe('getEvidenceUrl', () => {
  it("signs a report's copy of an image", async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
    await sendImage(sender, chatId);
    await fileReport(recipient, { targetType: 'conversation', targetId: chatId });
    const { mediaKey } = (await listReports())[0].evidence.entries.at(-1);

    const { path } = await callAsModerator('getEvidenceUrl', moderator, { mediaKey });

    expect(await downloadPath(path)).toMatchObject({ contentType: 'image/jpeg' });
  });

  it('rejects an image that is not evidence', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();
    const { mediaKey } = await sendImage(sender, chatId);

    const request = callAsModerator('getEvidenceUrl', moderator, { mediaKey });

    await expect(request).rejects.toMatchObject({ reason: 'mediaUnavailable' });
  });
});
