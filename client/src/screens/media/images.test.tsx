import { DAY_MS, MAX_IMAGE_SIDE } from '@nearlight/common';
import { sanitizeImage } from '@nearlight/server/src/media/sanitizeImage';
import { BLOCKED_IMAGE_WIDTH, PENDING_IMAGE_WIDTH } from '@nearlight/server/test/fixedImageModeration';
import {
  createGeotaggedJpeg,
  createJpeg,
  createTransparentPng,
  inspectImage,
  readGreyLevel,
  sendImage,
} from '@nearlight/server/test/media';
import {
  createUsersWithChat,
  createUsersWithUnlockedChat,
  listMessages,
  seedTexts,
  sendText,
} from '@nearlight/server/test/messages';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { chooseAttachment, openConversation, sendTypedText, waitForMessages } from '../../../test/chat';
import { mediaDevices, resetMediaDevices } from '../../../test/mediaDevices';
import { pressButton, waitForRoute } from '../../../test/steps';
import { signOut } from '../../services/account/signOut';
import { cachedFiles, unsentFiles } from '../../services/media/mediaFiles';

/** The text messages of createUsersWithUnlockedChat. */
const TEXT_COUNT = 6;

afterEach(() => {
  resetMediaDevices();
  jest.restoreAllMocks();
});

async function sendPickedImage(image) {
  mediaDevices.pickedImage = image;
  await chooseAttachment('Image');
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

    await chooseAttachment('Image');

    await screen.findByText('Images unlock once you’ve each sent 3 messages.');
    expect(screen.getByText('Images unlock after 3 messages each')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 sent · 2 of 3 received')).toBeOnTheScreen();
    expect(screen.queryByText('Send this image?')).not.toBeOnTheScreen();

    await sendTypedText('Third');
    await screen.findByText('3 of 3 sent · 2 of 3 received');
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

  it('uploads a transparent PNG that the server stores as black on white', async () => {
    const { sender, chatId } = await createUsersWithUnlockedChat();
    const app = await openConversation(sender, chatId);

    await sendPickedImage(await createTransparentPng());

    await waitForMessages(chatId, [{ kind: 'image' }], TEXT_COUNT);
    const [{ base64 }] = app.network.getRequests('uploadMedia');
    const { bytes } = await sanitizeImage(Buffer.from(base64, 'base64'), 75);
    expect([await readGreyLevel(bytes, 8, 8), await readGreyLevel(bytes, 96, 96)]).toEqual([255, 0]);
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

  it('covers a flagged image with a warning, and does not download it', async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
    await sendImage(sender, chatId, await createJpeg(PENDING_IMAGE_WIDTH));

    const app = await openConversation(recipient, chatId);

    expect(await screen.findByText('May be sensitive')).toBeOnTheScreen();
    expect(app.network.getRequests('getMediaUrl')).toEqual([]);
  });

  it('zooms on a double tap in the viewer, on Android too', async () => {
    await openReceivedImage();
    await pressButton('Image');
    // The test ids are those of react-native-zoom-toolkit.
    const zoomedView = await screen.findByTestId('root');

    fireGestureHandler(getByGestureTestId('doubleTap'));

    await waitFor(() => expect(getAnimatedStyle(zoomedView).transform).toContainEqual({ scale: 4 }));
  });

  it('closes the viewer with a swipe down', async () => {
    await openReceivedImage();
    await pressButton('Image');
    await waitForRoute('ImageViewer');

    fireEvent(screen.UNSAFE_getByType(ResumableZoom), 'panEnd', { translationY: 200, velocityY: 0 });

    await waitForRoute('Conversation');
  });

  it('does not start the 24 h when the download fails', async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
    const { mediaExpiresAt } = await sendImage(sender, chatId);
    await openConversation(recipient, chatId);
    jest.spyOn(axios, 'get').mockRejectedValue(new Error('Network Error'));

    await pressButton('Image, Tap to view');

    await screen.findByText('Didn’t load. Tap to try again');
    expect((await listMessages(chatId)).at(-1)).toMatchObject({ mediaExpiresAt });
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
