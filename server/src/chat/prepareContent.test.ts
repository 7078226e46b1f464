import { DAY_MS, getPlanEndTime } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { PENDING_IMAGE_WIDTH } from '../../test/fixedImageModeration';
import { createJpeg, readVoiceFixture, sendImage, sendVoice, uploadBytes } from '../../test/media';
import { createUsersWithChat, createUsersWithUnlockedChat, seedTexts } from '../../test/messages';
import { getPendingContent } from '../moderation/pendingContent';

const PRO = { tier: 'pro' };

describe('images', () => {
  it.each([
    [2, 2],
    [3, 2],
    [2, 3],
  ])('are locked after %i texts from the sender and %i from the recipient', async (senderCount, recipientCount) => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedTexts(chatId, sender, senderCount);
    await seedTexts(chatId, recipient, recipientCount);

    await expect(sendImage(sender, chatId)).rejects.toMatchObject({ reason: 'imagesLocked' });
  });

  it('are unlocked after 3 texts from each user', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();

    expect(await sendImage(sender, chatId)).toMatchObject({ kind: 'image', mediaDetails: { width: 320, height: 240 } });
  });

  it('are not unlocked by a voice message', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat(PRO);
    await seedTexts(chatId, sender, 2);
    await seedTexts(chatId, recipient, 3);

    await sendVoice(sender, chatId);

    await expect(sendImage(sender, chatId)).rejects.toMatchObject({ reason: 'imagesLocked' });
  });

  it('expire unviewed after 30 days', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();

    const { mediaExpiresAt, createdAt } = await sendImage(sender, chatId);

    expect(mediaExpiresAt).toBe(createdAt + 30 * DAY_MS);
  });

  it('do not expire when the sender is Pro', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat(PRO);

    expect(await sendImage(sender, chatId)).toMatchObject({ mediaExpiresAt: null });
  });

  it('are published as pending and queued for a moderator when flagged', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();

    const message = await sendImage(sender, chatId, await createJpeg(PENDING_IMAGE_WIDTH));

    expect(message.moderationState).toBe('pending');
    expect((await getPendingContent(database).get()).docs[0].data()).toMatchObject({ targetId: message.id });
  });
});

describe('voice messages', () => {
  it('carry the measured duration and the waveform', async () => {
    const { sender, chatId } = await createUsersWithChat(PRO);

    const { mediaDetails } = await sendVoice(sender, chatId, [10, 90]);

    expect(mediaDetails).toEqual({ durationMs: expect.closeTo(3000, -2), waveform: [10, 90] });
  });

  it('are rejected when Pro has expired since the upload', async () => {
    const { sender, chatId } = await createUsersWithChat(PRO);
    const mediaKey = await uploadBytes(sender, 'voice', readVoiceFixture());

    const request = { chatId, kind: 'voice', mediaKey, waveform: [] };
    const result = callFunction('sendMessage', sender, request, { now: getPlanEndTime(sender) });

    await expect(result).rejects.toMatchObject({ reason: 'tierRequired' });
  });
});

describe('a media key', () => {
  function expectRejection(sender, chatId, mediaKey) {
    const result = callFunction('sendMessage', sender, { chatId, kind: 'image', mediaKey });
    return expect(result).rejects.toMatchObject({ reason: 'mediaUnavailable' });
  }

  it('works only for its uploader', async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();

    await expectRejection(sender, chatId, await uploadBytes(recipient, 'image', await createJpeg()));
  });

  it('works only for the kind that it was uploaded as', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();

    await expectRejection(sender, chatId, await uploadBytes(sender, 'verification', await createJpeg()));
  });

  it('works for one message', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();

    await expectRejection(sender, chatId, (await sendImage(sender, chatId)).mediaKey);
  });
});
