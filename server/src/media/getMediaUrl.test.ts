import { DAY_MS, HOUR_MS } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callFunction, createPublicContext } from '../../test/context';
import { downloadPath, sendImage } from '../../test/media';
import { createUsersWithUnlockedChat, listMessages } from '../../test/messages';
import { createUser } from '../../test/users';
import { copyMediaAsEvidence } from './copyMediaAsEvidence';
import { purgeMediaOfChat } from './deleteMedia';
import { createMediaPath, MEDIA_URL_LIFETIME_MS } from './mediaUrl';

const UNAVAILABLE = { reason: 'mediaUnavailable' };

async function createChatWithImage(senderOptions?) {
  const users = await createUsersWithUnlockedChat(senderOptions);
  const message = await sendImage(users.sender, users.chatId);
  const getUrl = (caller, now = Date.now()) => callFunction('getMediaUrl', caller, { key: message.mediaKey }, { now });
  const getExpiry = async () => (await listMessages(users.chatId)).at(-1).mediaExpiresAt;
  const markViewed = (caller, now = Date.now()) =>
    callFunction('markImageViewed', caller, { key: message.mediaKey }, { now });
  return { ...users, message, getUrl, markViewed, getExpiry };
}

describe('access', () => {
  it('is rejected to a third user', async () => {
    const { getUrl } = await createChatWithImage();

    await expect(getUrl(await createUser())).rejects.toMatchObject(UNAVAILABLE);
  });

  it('is rejected to a blocked user', async () => {
    const { sender, recipient, getUrl } = await createChatWithImage();

    await callFunction('blockUser', sender, { userId: recipient.id });

    await expect(getUrl(recipient)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('ends at a block for a URL that was issued before it', async () => {
    const { sender, recipient, getUrl } = await createChatWithImage();
    const { path } = await getUrl(recipient);

    await callFunction('blockUser', sender, { userId: recipient.id });

    expect(await downloadPath(path)).toBeNull();
  });

  it('ends when the URL expires', async () => {
    const { recipient, getUrl } = await createChatWithImage();
    const now = Date.now();
    const { path } = await getUrl(recipient, now);

    expect(await downloadPath(path, { now: now + MEDIA_URL_LIFETIME_MS - 1 })).not.toBeNull();
    expect(await downloadPath(path, { now: now + MEDIA_URL_LIFETIME_MS })).toBeNull();
  });

  it.each([
    ['audience', (path) => path.replace('audience=user', 'audience=moderator')],
    ['expiry', (path) => path.replace('expiresAt=', 'expiresAt=9')],
    ['signature', (path) => path.slice(0, -1)],
  ])('is rejected for a URL with an altered %s', async (_, alterPath) => {
    const { recipient, getUrl } = await createChatWithImage();

    expect(await downloadPath(alterPath((await getUrl(recipient)).path))).toBeNull();
  });

  it('lets a moderator read an evidence copy after the original is deleted', async () => {
    const { chatId, message } = await createChatWithImage();
    const context = createPublicContext();
    const copyId = randomUUID();
    await copyMediaAsEvidence(context, message.mediaKey, copyId);

    await purgeMediaOfChat(context, chatId);

    expect(await downloadPath(createMediaPath(context, copyId, 'moderator'))).not.toBeNull();
  });
});

describe('expiry', () => {
  it("is 24 h after the recipient's first view", async () => {
    const { recipient, markViewed, getExpiry } = await createChatWithImage();
    const now = Date.now();

    await markViewed(recipient, now);
    await markViewed(recipient, now + HOUR_MS);

    expect(await getExpiry()).toBe(now + DAY_MS);
  });

  it('is not started by getMediaUrl, whose download can fail', async () => {
    const { recipient, message, getUrl, getExpiry } = await createChatWithImage();

    await getUrl(recipient);

    expect(await getExpiry()).toBe(message.mediaExpiresAt);
  });

  it("is not started by the sender's view", async () => {
    const { sender, message, markViewed, getExpiry } = await createChatWithImage();

    await markViewed(sender);

    expect(await getExpiry()).toBe(message.mediaExpiresAt);
  });

  it('ends access before the cleanup job has run', async () => {
    const { recipient, getUrl, markViewed } = await createChatWithImage();
    const { mediaExpiresAt } = await markViewed(recipient);

    await expect(getUrl(recipient, mediaExpiresAt)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('never starts for an image sent during Pro, also after Pro has ended', async () => {
    const { sender, recipient, markViewed, getExpiry } = await createChatWithImage({ tier: 'pro' });

    await markViewed(recipient, sender.tierExpiresAt + DAY_MS);

    expect(await getExpiry()).toBeNull();
  });
});
