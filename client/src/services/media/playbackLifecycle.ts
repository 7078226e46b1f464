import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { logError } from '../../core/logError';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { stopPlayback, usePlaybackStore } from './voicePlayer';

const KEEP_AWAKE_TAG = 'voicePlayback';

/** The screen can lock after 30 seconds without a touch, which would end the playback. */
function keepAwakeWhilePlaying(): Unsubscribe {
  return usePlaybackStore.subscribe(({ isPlaying }, previousState) => {
    if (isPlaying === previousState.isPlaying) return;
    const update = isPlaying ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG);
    update.catch((error: unknown) => logError(`Could not set keepAwake=${isPlaying}.`, error));
  });
}

/** expo-audio only pauses in the background, and would play the message aloud when the app is next opened. */
function stopPlaybackInBackground(): Unsubscribe {
  // isForeground is also false under iOS's Control Centre, where the volume is set.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') stopPlayback();
  });
  return () => subscription.remove();
}

export function startPlaybackLifecycle(): Unsubscribe {
  // stopPlayback runs first, so that the store's listener still releases the screen.
  return combineSubscriptions([stopPlayback, keepAwakeWhilePlaying(), stopPlaybackInBackground()]);
}
