import { SECOND_MS } from '@nearlight/common';
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { create } from 'zustand';
import { configureAudioSession, deactivateAudioSession } from './audioSession';

// By default iOS deactivates the session 100 ms after a pause, which stops a recorder or player that has just started.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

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

/** Leaves the audio session active, for the player or recorder that follows. */
export function releasePlayer(): void {
  player?.removeAllListeners('playbackStatusUpdate');
  player?.pause();
  player?.remove();
  player?.release();
  player = null;
  usePlaybackStore.setState(IDLE_STATE);
}

export function stopPlayback(): void {
  if (usePlaybackStore.getState().activeId === null) return;
  releasePlayer();
  deactivateAudioSession();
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

  releasePlayer();
  usePlaybackStore.setState({ activeId: id });
  const [uri] = await Promise.all([getUri(), configureAudioSession('playback')]);
  // The user has started another message, or left the screen, during the download.
  if (usePlaybackStore.getState().activeId !== id || player !== null) return;

  player = createAudioPlayer({ uri: uri ?? undefined }, PLAYER_OPTIONS);
  player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish, error }) => {
    if (didJustFinish || error) stopPlayback();
    else usePlaybackStore.setState({ isPlaying: playing, positionMs: currentTime * SECOND_MS });
    if (error) usePlaybackStore.setState({ activeId: id, hasFailed: true });
  });
  player.play();
  usePlaybackStore.setState({ isPlaying: true });
}
