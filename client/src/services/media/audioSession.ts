import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { logError } from '../../core/logError';

/** The session becomes active, and pauses other apps' audio, when a player or recorder starts. */
export function configureAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  const allowsRecording = purpose === 'recording';
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/** Lets other apps' audio resume. Android does that by itself, and this call would disable its players. */
export function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  setIsAudioActiveAsync(false).catch((error: unknown) => logError('Could not deactivate the audio session.', error));
}
