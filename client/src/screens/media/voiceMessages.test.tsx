import { sendVoice } from '@nearlight/server/test/media';
import { createUsersWithChat, listMessages } from '@nearlight/server/test/messages';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { chooseAttachment, openConversation, waitForMessages } from '../../../test/chat';
import { audioRecorder, mediaDevices, resetMediaDevices } from '../../../test/mediaDevices';
import { pressButton } from '../../../test/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { signOut } from '../../services/account/signOut';
import { unsentFiles } from '../../services/media/mediaFiles';

const PRO = { tier: 'pro' };

beforeEach(resetMediaDevices);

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

    await chooseAttachment('Voice message');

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

  async function startPlayback() {
    const { sender, chatId } = await createUsersWithChat(PRO);
    await sendVoice(sender, chatId);
    const app = await openConversation(sender, chatId);
    await pressButton(/^Play voice message/);
    await screen.findByRole('button', { name: 'Pause voice message' });
    return app;
  }

  it('stop playing in the background, where a paused player would resume by itself', async () => {
    const app = await startPlayback();

    await app.moveToBackground();

    expect(screen.getByRole('button', { name: /^Play voice message/ })).toBeOnTheScreen();
  });

  it('keep the audio session active when a recording replaces the playback', async () => {
    await startPlayback();

    await pressButton('Record a voice message');

    await screen.findByText('0:03 / 1:00');
    expect(mediaDevices.sessionDeactivationCount).toBe(0);
  });

  it('hold the audio focus with a silent player while recording on Android', async () => {
    await startRecording();

    expect(mediaDevices.players.map(({ isPlaying }) => isPlaying)).toEqual(Platform.OS === 'android' ? [true] : []);
  });

  it('release the audio focus after a recording', async () => {
    await startRecording();

    await pressButton('Stop recording');

    await findPreview();
    expect(mediaDevices.players.filter(({ isPlaying }) => isPlaying)).toEqual([]);
  });

  it("let other apps' audio resume after a recording, which Android does by itself", async () => {
    await startRecording();

    await pressButton('Stop recording');

    await findPreview();
    await waitFor(() => expect(mediaDevices.sessionDeactivationCount).toBe(Platform.OS === 'ios' ? 1 : 0));
  });
});
