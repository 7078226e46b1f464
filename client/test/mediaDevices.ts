import { readVoiceFixture, renderImage } from '@nearlight/server/test/media';
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

/** The state of the simulated photo library, microphone and speaker, behind the mocks of Expo's modules. */
export const mediaDevices = {
  /** What the user picks. Null cancels the picker. */
  pickedImage: null as Uint8Array | null,
  isMicrophoneAllowed: true,
  /** Counts the times that iOS let other apps' audio resume. */
  sessionDeactivationCount: 0,
  recorderStatus: { isRecording: false, durationMillis: 0, metering: -20 },
  players: [] as { isPlaying: boolean; emitStatus: (status: object) => void }[],
};

export function resetMediaDevices(): void {
  Object.assign(mediaDevices, {
    pickedImage: null,
    isMicrophoneAllowed: true,
    sessionDeactivationCount: 0,
    players: [],
  });
}

function writeTemporaryFile(bytes: Uint8Array): string {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export async function launchImageLibraryAsync() {
  const { pickedImage } = mediaDevices;
  if (pickedImage === null) return { canceled: true };
  const mimeType = pickedImage[0] === 0xff ? 'image/jpeg' : 'image/png';
  return { canceled: false, assets: [{ uri: writeTemporaryFile(pickedImage), mimeType }] };
}

export function manipulateImage(uri: string, size?: object) {
  return {
    resize: (newSize) => manipulateImage(uri, newSize),
    release() {},
    async renderAsync() {
      const source = await new File(uri).bytes();
      const { width, height } = await renderImage(source, size);
      return {
        width,
        height,
        release() {},
        async saveAsync({ format }: { format: 'jpeg' | 'png' | 'webp' }) {
          return { uri: writeTemporaryFile((await renderImage(source, size, format)).bytes), width, height };
        },
      };
    },
  };
}

export const audioRecorder = {
  uri: null as string | null,
  async prepareToRecordAsync() {
    audioRecorder.uri = writeTemporaryFile(readVoiceFixture());
  },
  record() {
    Object.assign(mediaDevices.recorderStatus, { isRecording: true, durationMillis: 3000 });
  },
  getStatus: () => mediaDevices.recorderStatus,
  async stop() {
    Object.assign(mediaDevices.recorderStatus, { isRecording: false, durationMillis: 0 });
  },
};

export function setIsAudioActive(isActive: boolean): void {
  if (!isActive) mediaDevices.sessionDeactivationCount += 1;
}

export function createAudioPlayer({ keepAudioSessionActive = false } = {}) {
  const state = { isPlaying: false, emitStatus: (_status: object) => {} };
  mediaDevices.players.push(state);
  return {
    play: () => (state.isPlaying = true),
    pause() {
      state.isPlaying = false;
      if (Platform.OS === 'ios') setIsAudioActive(keepAudioSessionActive);
    },
    addListener: (_eventName, listener) => (state.emitStatus = listener),
    removeAllListeners() {},
    remove() {},
    release() {},
  };
}
