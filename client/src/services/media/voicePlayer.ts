import { SECOND_MS } from '@nearlight/common';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { create } from 'zustand';

const STATUS_INTERVAL_MS = 100;

interface PlaybackState {
  /** Identifies the voice message or recording that is loaded. There is at most one. */
  activeId: string | null;
  isPlaying: boolean;
  positionMs: number;
  hasFailed: boolean;
}

const IDLE_STATE: PlaybackState = { activeId: null, isPlaying: false, positionMs: 0, hasFailed: false };

export const usePlaybackStore = create<PlaybackState>(() => IDLE_STATE);

let player: AudioPlayer | null = null;

export function stopPlayback(): void {
  player?.removeAllListeners('playbackStatusUpdate');
  player?.pause();
  player?.remove();
  player?.release();
  player = null;
  usePlaybackStore.setState(IDLE_STATE);
}

/** iOS plays through the earpiece while the session allows recording, so only the recorder turns that on. */
export function configureAudioSession(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/** Pauses or resumes `id` if it is loaded. Otherwise it replaces what is playing with the file that `getUri` returns. */
export async function togglePlayback(id: string, getUri: () => Promise<string | null>): Promise<void> {
  const { activeId, isPlaying } = usePlaybackStore.getState();
  if (activeId === id && player !== null) {
    if (isPlaying) player.pause();
    else player.play();
    usePlaybackStore.setState({ isPlaying: !isPlaying });
    return;
  }

  stopPlayback();
  usePlaybackStore.setState({ activeId: id });
  const [uri] = await Promise.all([getUri(), configureAudioSession(false)]);
  // The user has started another message, or left the screen, during the download.
  if (usePlaybackStore.getState().activeId !== id || player !== null) return;

  player = createAudioPlayer({ uri: uri ?? undefined }, { updateInterval: STATUS_INTERVAL_MS });
  player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish, error }) => {
    if (didJustFinish || error) stopPlayback();
    else usePlaybackStore.setState({ isPlaying: playing, positionMs: currentTime * SECOND_MS });
    if (error) usePlaybackStore.setState({ activeId: id, hasFailed: true });
  });
  player.play();
  usePlaybackStore.setState({ isPlaying: true });
}
