import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { playHaptic } from '../../core/haptics';
import { useHasFeature } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/shared/useAction';
import { openStore } from '../../navigation/openStore';
import { ConfirmSheet, IconButton } from '../shared';

/** Calls `onStart` once the user has Pro and has allowed the microphone. */
export function RecordButton({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  const canSendVoice = useHasFeature('voiceMessages');
  const [isDenied, setIsDenied] = useState(false);

  const start = useAction(async () => {
    if (!canSendVoice) return openStore('voiceMessages');
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) return setIsDenied(true);
    playHaptic('impact');
    onStart();
  });

  function openSettings() {
    setIsDenied(false);
    void Linking.openSettings();
  }

  return (
    <>
      <IconButton icon="mic" label={t('media.voice.record')} variant="primary" onPress={start.run} />
      <ConfirmSheet
        isVisible={isDenied}
        title={t('media.voice.microphoneTitle')}
        message={t('media.voice.microphoneMessage')}
        confirmLabel={t('media.voice.openSettings')}
        onConfirm={openSettings}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}
