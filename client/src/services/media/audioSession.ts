import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import silence from '../../../assets/silence.wav';
import { logError } from '../../core/logError';

/** The session becomes active, and pauses other apps' audio, when a player starts, or a recorder on iOS. */
export function configureAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  const allowsRecording = purpose === 'recording';
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/** Lets other apps' audio resume. Android does that by itself, and this call would disable its players. */
export function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  setIsAudioActiveAsync(false).catch((error: unknown) => logError('Could not deactivate the audio session.', error));
}

/**
 * On Android expo-audio requests audio focus only for a player, so other apps' music would play into a recording.
 * A silent player holds the focus until the result is called.
 */
export function acquireRecordingFocus(): () => void {
  if (Platform.OS !== 'android') return () => {};
  const player = createAudioPlayer(silence);
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.remove();
    player.release();
  };
}
