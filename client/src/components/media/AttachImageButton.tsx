import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { useHasFeature } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/shared/useAction';
import { sendImage } from '../../services/chat/composerActions';
import type { ChatAddress } from '../../services/chat/queuedMessage';
import type { EncodedImage } from '../../services/media/encodeImage';
import { pickImage } from '../../services/media/pickImage';
import { Button, FieldError, IconButton, Note, Sheet } from '../shared';

const PREVIEW_HEIGHT_RATIO = 0.36;

interface AttachImageButtonProps {
  address: ChatAddress;
  recipientName: string;
  isUnlocked: boolean;
}

/** Picks an image, and shows it for confirmation before it is sent. */
export function AttachImageButton({ address, recipientName, isUnlocked }: AttachImageButtonProps) {
  const { t } = useTranslation();
  const maxPreviewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const isLasting = useHasFeature('lastingImages');
  const [preview, setPreview] = useState<{ image: EncodedImage; uri: string } | null>(null);
  const aspectRatio = preview ? preview.image.width / preview.image.height : 1;

  const pick = useAction(async () => {
    if (!isUnlocked) return showToast(t('errors.imagesLocked'), { icon: 'lock-closed' });
    try {
      const image = await pickImage();
      if (image) setPreview({ image, uri: `data:image/jpeg;base64,${fromByteArray(image.bytes)}` });
    } catch (error) {
      showToast(getErrorText(error), { tone: 'error' });
    }
  });

  const send = useAction(async () => {
    if (preview) await sendImage(address, preview.image);
    setPreview(null);
  });

  function closePreview() {
    setPreview(null);
    send.clearError();
  }

  return (
    <>
      <IconButton
        icon="image-outline"
        label={t('chat.composer.attachImage')}
        variant="plain"
        isDisabled={pick.isPending}
        className={isUnlocked ? '' : 'opacity-50'}
        onPress={pick.run}
      />
      <Sheet
        isVisible={preview !== null}
        title={t('media.image.previewTitle')}
        onClose={closePreview}
        footer={<Button label={t('media.image.send')} icon="arrow-up" isLoading={send.isPending} onPress={send.run} />}
      >
        <View className="items-center overflow-hidden rounded-card bg-surfaceMuted">
          <Image
            source={preview?.uri}
            accessibilityLabel={t('media.image.name')}
            contentFit="contain"
            cachePolicy="none"
            style={{ width: '100%', aspectRatio, maxHeight: maxPreviewHeight }}
          />
        </View>
        <Note
          icon={isLasting ? 'infinite' : 'hourglass-outline'}
          text={isLasting ? t('media.image.previewLasting') : t('media.image.previewExpiry', { name: recipientName })}
        />
        <Note icon="shield-checkmark-outline" text={t('media.image.previewPrivacy')} />
        {send.errorText !== null && <FieldError message={send.errorText} />}
      </Sheet>
    </>
  );
}
