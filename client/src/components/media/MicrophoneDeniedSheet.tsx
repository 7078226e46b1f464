import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ConfirmSheet } from '../shared';

export function MicrophoneDeniedSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();

  function openSettings() {
    onClose();
    void Linking.openSettings();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('media.voice.microphoneTitle')}
      message={t('media.voice.microphoneMessage')}
      confirmLabel={t('media.voice.openSettings')}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
