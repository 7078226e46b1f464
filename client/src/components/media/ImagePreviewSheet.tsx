import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useHasFeature } from '../../hooks/account/useSession';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useAction } from '../../hooks/shared/useAction';
import { sendImage } from '../../services/chat/composerActions';
import type { EncodedImage } from '../../services/media/encodeImage';
import { Button, FieldError, Note, Sheet } from '../shared';
import { IMAGE_BACKGROUND } from './Thumbnail';

const PREVIEW_HEIGHT_RATIO = 0.36;
const SHEET_MARGIN = 20;

/** Shows a picked image for confirmation before it is sent. */
export function ImagePreviewSheet({ image, onClose }: { image: EncodedImage; onClose: () => void }) {
  const { t } = useTranslation();
  const { address, otherUserName: name } = useConversationScope();
  const { width, height } = useWindowDimensions();
  const isLasting = useHasFeature('lastingImages');
  const uri = useMemo(() => `data:image/jpeg;base64,${fromByteArray(image.bytes)}`, [image]);
  const bounds = { width: width - 2 * SHEET_MARGIN, height: height * PREVIEW_HEIGHT_RATIO };

  const send = useAction(async () => {
    await sendImage(address, image);
    onClose();
  });

  return (
    <Sheet
      isVisible
      title={t('media.image.previewTitle')}
      onClose={onClose}
      footer={<Button label={t('media.image.send')} icon="arrow-up" isLoading={send.isPending} onPress={send.run} />}
    >
      <View className="items-center overflow-hidden rounded-card bg-surfaceMuted">
        <Image
          source={uri}
          accessibilityLabel={t('media.image.name')}
          cachePolicy="none"
          style={[IMAGE_BACKGROUND, fitContainer(image.width / image.height, bounds)]}
        />
      </View>
      <Note
        icon={isLasting ? 'infinite' : 'hourglass-outline'}
        text={isLasting ? t('media.image.previewLasting') : t('media.image.previewExpiry', { name })}
      />
      <Note icon="shield-checkmark-outline" text={t('media.image.previewPrivacy')} />
      {send.errorText !== null && <FieldError message={send.errorText} />}
    </Sheet>
  );
}
