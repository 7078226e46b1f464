import { drawLakeImage, SAMPLE_TEXTS, SAMPLE_WAVEFORM } from '@nearlight/dev/server/demo/sampleMedia';
import { PENDING_IMAGE_WIDTH } from '@nearlight/server/test/fixedImageModeration';
import { sendImage, sendVoice } from '@nearlight/server/test/media';
import { createUsersWithChat, seedMessages, sendText } from '@nearlight/server/test/messages';
import { pickImage } from '../support/chat';
import { test } from '../support/fixtures';

const MIRA = { profile: { displayName: 'Mira' } };

async function createUnlockedChat() {
  const { sender: sam, recipient: mira, chatId } = await createUsersWithChat({}, MIRA);
  await seedMessages(
    chatId,
    SAMPLE_TEXTS.map((body, index) => ({ body, senderId: index % 2 === 0 ? sam.id : mira.id })),
  );
  return { sam, mira, chatId };
}

test('received images', async ({ openApp }) => {
  const { sam, mira, chatId } = await createUnlockedChat();
  const mediaDetails = { width: 4, height: 3 };
  await seedMessages(chatId, [{ senderId: mira.id, kind: 'image', body: null, mediaDetails, mediaExpiresAt: 1 }]);
  await sendImage(mira, chatId, await drawLakeImage(PENDING_IMAGE_WIDTH));
  await sendText(sam, chatId, 'Show me the lake instead');
  await sendImage(mira, chatId, await drawLakeImage());
  const app = await openApp({ user: sam });
  await app.navigate('Conversation', { chatId });
  await app.page.getByText('Tap to view', { exact: true }).waitFor();
  await app.captureScreen('image-covers', { hasVariants: true });

  await app.page.getByRole('button', { name: 'Image, Tap to view' }).click();
  await app.page.getByRole('button', { name: 'Close' }).waitFor();
  await app.captureScreen('image-viewer');

  await app.page.getByRole('img', { name: 'Image' }).last().dblclick();
  await app.captureScreen('image-viewer-zoomed');

  await app.page.getByRole('button', { name: 'Close' }).click();
  await app.captureScreen('image-viewed');
});

test('sending an image', async ({ openApp }) => {
  const { sam, chatId } = await createUnlockedChat();
  const app = await openApp({ user: sam });
  await app.navigate('Conversation', { chatId });
  await pickImage(app.page, await drawLakeImage());
  await app.captureScreen('image-preview', { hasVariants: true });

  await app.holdRequests('uploadMedia');
  await app.page.getByRole('button', { name: 'Send image' }).click();
  await app.page.getByText(/^Uploading/).waitFor();
  await app.captureScreen('image-uploading');
});

test('voice messages', async ({ openApp }) => {
  const { sender: sam, recipient: mira, chatId } = await createUsersWithChat({ tier: 'pro' }, { ...MIRA, tier: 'pro' });
  await sendVoice(mira, chatId, SAMPLE_WAVEFORM);
  await sendVoice(sam, chatId, SAMPLE_WAVEFORM.toReversed());
  const app = await openApp({ user: sam });
  await app.navigate('Conversation', { chatId });
  const recordButton = app.page.getByRole('button', { name: 'Record a voice message' });

  await recordButton.click();
  await app.page.getByText('Microphone is off').waitFor();
  await app.captureScreen('microphone-denied');
  await app.page.getByRole('button', { name: 'Cancel' }).click();

  await app.page.context().grantPermissions(['microphone']);
  await recordButton.click();
  await app.page.getByText(/0:0[2-9] \/ 1:00/).waitFor();
  await app.captureScreen('voice-recording');

  await app.page.getByRole('button', { name: 'Stop recording' }).click();
  await app.page.getByRole('button', { name: 'Send voice message' }).waitFor();
  await app.captureScreen('voice-preview', { hasVariants: true });
});
