import { DAY_MS, MAX_IMAGE_SIDE } from '@nearlight/common';
import { BLOCKED_IMAGE_WIDTH, PENDING_IMAGE_WIDTH } from '@nearlight/server/test/fixedImageModeration';
import { createGeotaggedJpeg, createJpeg, inspectImage, sendImage, sendVoice } from '@nearlight/server/test/media';
import {
  createUsersWithChat,
  createUsersWithUnlockedChat,
  listMessages,
  seedTexts,
  sendText,
} from '@nearlight/server/test/messages';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openConversation, sendTypedText, waitForMessages } from '../../../test/chat';
import { audioRecorder, mediaDevices, resetMediaDevices } from '../../../test/mediaDevices';
import { pressButton } from '../../../test/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { cachedFiles, unsentFiles } from '../../services/media/mediaFiles';
import { signOut } from '../../services/signOut';

const PRO = { tier: 'pro' };
/** The text messages of createUsersWithUnlockedChat. */
const TEXT_COUNT = 6;

afterEach(() => {
  resetMediaDevices();
  jest.restoreAllMocks();
});

async function sendPickedImage(image) {
  mediaDevices.pickedImage = image;
  await pressButton('Attach an image');
  await pressButton('Send image');
}

async function openReceivedImage() {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
  await sendImage(sender, chatId);
  const app = await openConversation(recipient, chatId);
  await pressButton('Image, Tap to view');
  await pressButton('Close');
  return app;
}

describe('images', () => {
  it('acceptance 2: attaching is blocked with the banner after 2 texts each, and succeeds after 3', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat({}, { profile: { displayName: 'Mira' } });
    await seedTexts(chatId, sender, 2);
    await seedTexts(chatId, recipient, 2);
    await openConversation(sender, chatId);
    mediaDevices.pickedImage = await createJpeg();

    await pressButton('Attach an image');

    await screen.findByText('Images unlock once you’ve each sent 3 messages.');
    expect(screen.getByText('Images unlock after 3 messages each')).toBeOnTheScreen();
    expect(screen.getByText('You 2 of 3 · Mira 2 of 3')).toBeOnTheScreen();
    expect(screen.queryByText('Send this image?')).not.toBeOnTheScreen();

    await sendTypedText('Third');
    await screen.findByText('You 3 of 3 · Mira 2 of 3');
    await sendText(recipient, chatId, 'Also third');
    await waitFor(() => expect(screen.queryByText('Images unlock after 3 messages each')).not.toBeOnTheScreen());
    await sendPickedImage(await createJpeg());

    await waitForMessages(chatId, [{ kind: 'image', senderId: sender.id }], TEXT_COUNT);
    expect(await screen.findByRole('button', { name: 'Image' })).toBeOnTheScreen();
  });

  it('uploads the resized copy of a geotagged photo, never the original', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();
    const app = await openConversation(sender, chatId);

    await sendPickedImage(await createGeotaggedJpeg(4000, 3000));

    await waitForMessages(chatId, [{ kind: 'image' }], TEXT_COUNT);
    const [{ base64 }] = app.network.getRequests('uploadMedia');
    const expectedImage = { width: 1200, height: MAX_IMAGE_SIDE, hasExif: false };
    expect(await inspectImage(Buffer.from(base64, 'base64'))).toEqual(expectedImage);
  });

  it('shows the progress of a slow upload', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();
    const app = await openConversation(sender, chatId);
    app.network.holdRequests('uploadMedia');

    await sendPickedImage(await createJpeg());

    expect(await screen.findByRole('progressbar', { name: /^Uploading/ })).toBeOnTheScreen();
  });

  it('keeps a failed upload queued across a restart, and deletes its file once it is sent', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();
    const app = await openConversation(sender, chatId);
    const endFailures = app.network.failRequests('uploadMedia');
    await sendPickedImage(await createJpeg());
    await screen.findByRole('button', { name: 'Retry' });

    await app.restart(endFailures);

    await waitForMessages(chatId, [{ kind: 'image' }], TEXT_COUNT);
    await waitFor(async () => expect(await unsentFiles.list()).toEqual([]));
  });

  it('says why an explicit image was not sent', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();
    await openConversation(sender, chatId);

    await sendPickedImage(await createJpeg(BLOCKED_IMAGE_WIDTH));

    expect(await screen.findByText("This content can't be posted")).toBeOnTheScreen();
  });

  it('covers a doubtful image with a warning, and does not download it', async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
    await sendImage(sender, chatId, await createJpeg(PENDING_IMAGE_WIDTH));

    const app = await openConversation(recipient, chatId);

    expect(await screen.findByText('May be sensitive')).toBeOnTheScreen();
    expect(app.network.getRequests('getMediaUrl')).toEqual([]);
  });

  it("expires 24 h after the first view, with the device's copy", async () => {
    const app = await openReceivedImage();
    await screen.findByText(/23 h left/);
    expect(await cachedFiles.list()).toHaveLength(1);

    await app.moveToBackground();
    const getRealTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + DAY_MS);
    await app.moveToForeground();

    expect(await screen.findByText('Image expired')).toBeOnTheScreen();
    expect(await cachedFiles.list()).toEqual([]);
  });

  it("deletes the device's copies at sign-out", async () => {
    await openReceivedImage();

    await act(signOut);

    await waitFor(async () => expect(await cachedFiles.list()).toEqual([]));
  });
});

describe('voice messages', () => {
  async function startRecording() {
    const { sender, chatId } = await createUsersWithChat(PRO);
    const app = await openConversation(sender, chatId);
    await pressButton('Record a voice message');
    await screen.findByText('0:03 / 1:00');
    return { app, chatId };
  }

  const findPreview = () => screen.findByRole('button', { name: 'Send voice message' });

  it('are recorded, previewed and sent', async () => {
    const { chatId } = await startRecording();

    await pressButton('Stop recording');
    await pressButton('Send voice message');

    await waitForMessages(chatId, [{ kind: 'voice', mediaDetails: { waveform: Array(28).fill(60) } }]);
  });

  it('leave nothing behind when cancelled', async () => {
    const { chatId } = await startRecording();

    await pressButton('Cancel recording');

    await screen.findByLabelText('Message');
    expect([await unsentFiles.list(), await listMessages(chatId)]).toEqual([[], []]);
  });

  it("delete the recorder's file when the session ends during a recording", async () => {
    await startRecording();
    expect(new File(audioRecorder.uri).exists).toBe(true);

    await act(signOut);

    await waitFor(() => expect(new File(audioRecorder.uri).exists).toBe(false));
  });

  it('stop at 60 s', async () => {
    await startRecording();

    mediaDevices.recorderStatus.durationMillis = 60_000;

    expect(await findPreview()).toBeOnTheScreen();
  });

  it('keep the recording when a phone call pauses the recorder', async () => {
    await startRecording();

    mediaDevices.recorderStatus.isRecording = false;

    expect(await findPreview()).toBeOnTheScreen();
  });

  it('keep the recording when the app goes to the background and is ended', async () => {
    const { app, chatId } = await startRecording();
    await app.moveToBackground();
    await findPreview();

    await app.restart();
    await app.navigate('Conversation', { chatId });
    await pressButton('Send voice message');

    await waitForMessages(chatId, [{ kind: 'voice' }]);
  });

  it('keep the recording when the member leaves the conversation', async () => {
    const { app, chatId } = await startRecording();

    await pressButton('Back');
    await screen.findByRole('tab', { name: 'Chats' });
    await app.navigate('Conversation', { chatId });

    expect(await findPreview()).toBeOnTheScreen();
  });

  it('offer Settings when the microphone is denied', async () => {
    const { sender, chatId } = await createUsersWithChat(PRO);
    await openConversation(sender, chatId);
    mediaDevices.isMicrophoneAllowed = false;

    await pressButton('Record a voice message');

    expect(await screen.findByText('Microphone is off')).toBeOnTheScreen();
  });

  it('open the Store for a member without Pro', async () => {
    const { sender, chatId } = await createUsersWithChat();
    await openConversation(sender, chatId);

    await pressButton('Record a voice message');

    const expectedRoute = { name: 'Store', params: { feature: 'voiceMessages' } };
    await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
  });

  it('play one at a time for a Free member', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat(PRO);
    await sendVoice(sender, chatId);
    await sendVoice(sender, chatId);
    await openConversation(recipient, chatId);
    fireEvent.press(screen.getAllByRole('button', { name: /^Play voice message/ })[0]);
    await screen.findByRole('button', { name: 'Pause voice message' });

    await pressButton(/^Play voice message/);

    await waitFor(() => expect(mediaDevices.players.map(({ isPlaying }) => isPlaying)).toEqual([false, true]));
  });
});
