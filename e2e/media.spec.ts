import { createGeotaggedJpeg, inspectImage } from '@nearlight/server/test/media';
import { createUsersWithChat, createUsersWithUnlockedChat } from '@nearlight/server/test/messages';
import { pickImage } from './support/chat';
import { expect, test } from './support/fixtures';

test('a geotagged photo is uploaded upright without EXIF, and the other member views it', async ({ openApp }) => {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
  const [senderApp, recipientApp] = [await openApp({ user: sender }), await openApp({ user: recipient })];
  for (const app of [senderApp, recipientApp]) await app.navigate('Conversation', { chatId });

  await pickImage(senderApp.page, await createGeotaggedJpeg(4000, 3000));
  const upload = senderApp.page.waitForRequest(
    (request) => request.url().endsWith('/uploadMedia') && !!request.postData(),
  );
  await senderApp.page.getByRole('button', { name: 'Send image' }).click();

  const uploadedBytes = Buffer.from((await upload).postDataJSON().data.base64, 'base64');
  expect(await inspectImage(uploadedBytes)).toEqual({ width: 1200, height: 1600, hasExif: false });
  await recipientApp.page.getByRole('button', { name: 'Image, Tap to view' }).click();
  await expect(recipientApp.page.getByRole('img', { name: 'Image' }).last()).toHaveJSProperty('naturalWidth', 1200);
  await expect(senderApp.page.getByText(/23 h left/)).toBeVisible();
});

test('a Pro member records a voice message, and a Free member plays it to the end', async ({ openApp }) => {
  const { sender, recipient, chatId } = await createUsersWithChat({ tier: 'pro' });
  const [senderApp, recipientApp] = [await openApp({ user: sender }), await openApp({ user: recipient })];
  for (const app of [senderApp, recipientApp]) await app.navigate('Conversation', { chatId });
  await senderApp.page.context().grantPermissions(['microphone']);

  await senderApp.page.getByRole('button', { name: 'Record a voice message' }).click();
  await senderApp.page.getByText(/0:0[2-9] \/ 1:00/).waitFor();
  await senderApp.page.getByRole('button', { name: 'Stop recording' }).click();
  await senderApp.page.getByRole('button', { name: 'Send voice message' }).click();

  const playButton = recipientApp.page.getByRole('button', { name: /^Play voice message, 0:0[1-9]/ });
  await playButton.click();
  await expect(recipientApp.page.getByRole('button', { name: 'Pause voice message' })).toBeVisible();
  await expect(playButton).toBeVisible();
  await expect(playButton).not.toContainText('Didn’t play');
});
