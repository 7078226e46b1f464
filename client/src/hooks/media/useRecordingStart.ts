import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useState } from 'react';
import { playHaptic } from '../../core/haptics';
import { openStore } from '../../navigation/openStore';
import { useHasFeature } from '../account/useSession';
import { useAction } from '../shared/useAction';

/** `start` calls `onStart` once the user has Pro and has allowed the microphone. */
export function useRecordingStart(onStart: () => void) {
  const canSendVoice = useHasFeature('voiceMessages');
  const [isDenied, setIsDenied] = useState(false);

  const { run: start } = useAction(async () => {
    if (!canSendVoice) return openStore('voiceMessages');
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) return setIsDenied(true);
    playHaptic('impact');
    onStart();
  });

  return { start, isDenied, clearDenial: () => setIsDenied(false) };
}
