import { DAY_MS, MINUTE_MS } from '@nearlight/common';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { createJpeg, sendImage, uploadBytes } from '../../test/media';
import { createUsersWithUnlockedChat } from '../../test/messages';
import { createUser } from '../../test/users';
import { purgeExpiredMedia, purgeUnusedUploads } from './deleteMedia';
import { mediaFunctions } from './functions';

/** Counts records and stored objects, which must always go together. */
async function expectMediaCount(expectedCount) {
  const snapshots = await Promise.all(['media', 'mediaObjects'].map((name) => database.collection(name).get()));
  expect(snapshots.map(({ size }) => size)).toEqual([expectedCount, expectedCount]);
}

function runCleanupAfter(delayMs) {
  return purgeExpiredMedia(createPublicContext({ now: Date.now() + delayMs }));
}

describe('purgeExpiredMedia', () => {
  it('deletes an upload that no message has used for a day', async () => {
    await uploadBytes(await createUser(), 'image', await createJpeg());

    await runCleanupAfter(DAY_MS);

    await expectMediaCount(0);
  });

  it('deletes an abandoned verification frame within 10 minutes', async () => {
    const { intervalMinutes } = mediaFunctions.find(({ name }) => name === 'purgeExpiredMedia');
    await uploadBytes(await createUser(), 'verification', await createJpeg());

    await runCleanupAfter((10 - intervalMinutes) * MINUTE_MS);

    await expectMediaCount(0);
  });

  it('deletes an image 24 h after its first view', async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
    await callFunction('markImageViewed', recipient, { key: (await sendImage(sender, chatId)).mediaKey });

    await runCleanupAfter(DAY_MS);

    await expectMediaCount(0);
  });

  it("keeps a Pro sender's image", async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat({ tier: 'pro' });
    await sendImage(sender, chatId);

    await runCleanupAfter(365 * DAY_MS);

    await expectMediaCount(1);
  });
});

describe('deleteMedia', () => {
  it("ignores another user's upload", async () => {
    const key = await uploadBytes(await createUser(), 'image', await createJpeg());

    await callFunction('deleteMedia', await createUser(), { key });

    await expectMediaCount(1);
  });

  it('ignores the media of a message, which can still be reported', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();

    await callFunction('deleteMedia', sender, { key: (await sendImage(sender, chatId)).mediaKey });

    await expectMediaCount(1);
  });
});

it("purgeUnusedUploads deletes only a user's uploads that are in no chat", async () => {
  const { sender, chatId } = await createUsersWithUnlockedChat();
  await sendImage(sender, chatId);
  await uploadBytes(sender, 'image', await createJpeg());

  await purgeUnusedUploads(createPublicContext(), sender.id);

  await expectMediaCount(1);
});
