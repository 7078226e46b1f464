import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { showToast } from '../../core/toastStore';
import { isInternationalHost, type WebLink } from '../../services/chat/links';
import { Banner, Card, ConfirmSheet, IconTile, Text } from '../shared';

export function LinkSheet({ link: { href, host }, onClose }: { link: WebLink; onClose: () => void }) {
  const { t } = useTranslation();

  function openLink() {
    onClose();
    Linking.openURL(href).catch(() => showToast(t('chat.link.failed'), { tone: 'error' }));
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('chat.link.title')}
      message={t('chat.link.message')}
      confirmLabel={t('chat.link.open')}
      onConfirm={openLink}
      onClose={onClose}
    >
      <Card className="flex-row items-center gap-3">
        <IconTile icon="globe-outline" size={40} />
        <View className="flex-1">
          <Text variant="caption" color="textMuted">
            {t('chat.link.destination')}
          </Text>
          {/* Never truncated: the end of a host is the part that names its owner. */}
          <Text variant="strong">{host}</Text>
        </View>
      </Card>
      {isInternationalHost(host) && <Banner variant="error" title={t('chat.link.lookalikeWarning')} />}
    </ConfirmSheet>
  );
}
