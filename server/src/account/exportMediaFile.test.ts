import { DAY_MS } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { createJpeg, inspectImage, sendImage, uploadBytes } from '../../test/media';
import { createUsersWithUnlockedChat } from '../../test/messages';
import { callAsModerator, createModerator, reportAndReview } from '../../test/moderation';
import { createUser } from '../../test/users';
import { parseMediaKey } from '../media/mediaKey';

async function createSentImage() {
  const chat = await createUsersWithUnlockedChat();
  const message = await sendImage(chat.sender, chat.chatId);
  return { ...chat, message, mediaId: message.mediaKey };
}

it('returns the sender’s image, also after the chat has ended', async () => {
  const { sender, recipient, mediaId } = await createSentImage();
  await callFunction('blockUser', recipient, { userId: sender.id });

  const { base64 } = await callFunction('exportMediaFile', sender, { mediaId });

  expect(await inspectImage(Buffer.from(base64, 'base64'))).toMatchObject({ width: 320, height: 240 });
});

it('withholds an image from its recipient', async () => {
  const { recipient, mediaId } = await createSentImage();

  expect(await callFunction('exportMediaFile', recipient, { mediaId })).toEqual({ base64: null });
});

it('withholds an expired image', async () => {
  const { sender, mediaId } = await createSentImage();

  const response = await callFunction('exportMediaFile', sender, { mediaId }, { now: Date.now() + 31 * DAY_MS });

  expect(response).toEqual({ base64: null });
});

it('withholds an image that a moderator has hidden', async () => {
  const { sender, recipient, chatId, message, mediaId } = await createSentImage();
  const review = await reportAndReview(recipient, { targetType: 'message', targetId: message.id }, chatId);
  await callAsModerator('hideContent', await createModerator(), { review, reason: 'Explicit' });

  expect(await callFunction('exportMediaFile', sender, { mediaId })).toEqual({ base64: null });
});

it('withholds a verification frame', async () => {
  const user = await createUser();
  const { mediaId } = parseMediaKey(await uploadBytes(user, 'verification', await createJpeg()));

  expect(await callFunction('exportMediaFile', user, { mediaId })).toEqual({ base64: null });
});
