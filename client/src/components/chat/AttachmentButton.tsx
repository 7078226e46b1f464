import { IMAGE_UNLOCK_TEXT_COUNT } from '@nearlight/common';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { useHasFeature } from '../../hooks/account/useSession';
import { useConversationScope, type MenuAction } from '../../hooks/chat/useConversationScope';
import { useAction } from '../../hooks/shared/useAction';
import type { EncodedImage } from '../../services/media/encodeImage';
import { pickImage } from '../../services/media/pickImage';
import { ImagePreviewSheet } from '../media/ImagePreviewSheet';
import { IconButton, SheetPresence } from '../shared';

interface AttachmentButtonProps {
  /** Undefined while the chat has not loaded. The server then decides. */
  areImagesUnlocked: boolean | undefined;
  onRecord: () => void;
}

/** The composer's "+", which offers a plan, an image and a voice message. */
export function AttachmentButton({ areImagesUnlocked = true, onRecord }: AttachmentButtonProps) {
  const { t } = useTranslation();
  const { showOverlay } = useConversationScope();
  const canSendVoice = useHasFeature('voiceMessages');
  const anchorRef = useRef<View>(null);
  const [image, setImage] = useState<EncodedImage | null>(null);
  const label = t('chat.composer.openMenu');

  const pick = useAction(async () => {
    if (!areImagesUnlocked) return showToast(t('errors.imagesLocked'), { icon: 'lock-closed' });
    try {
      setImage(await pickImage());
    } catch (error) {
      showToast(getErrorText(error), { tone: 'error' });
    }
  });

  const actions: MenuAction[] = [
    { label: t('chat.plan.name'), icon: 'calendar-outline', onPress: () => showOverlay({ type: 'planForm' }) },
    {
      label: t('media.image.name'),
      icon: 'image-outline',
      hint: areImagesUnlocked ? undefined : t('chat.composer.imageLocked', { required: IMAGE_UNLOCK_TEXT_COUNT }),
      isLocked: !areImagesUnlocked,
      onPress: pick.run,
    },
    {
      label: t('media.voice.name'),
      icon: 'mic-outline',
      hint: canSendVoice ? undefined : t('chat.composer.voiceLocked'),
      isLocked: !canSendVoice,
      onPress: onRecord,
    },
  ];

  function openMenu() {
    showOverlay({ type: 'menu', menu: { label, actions, anchor: anchorRef.current, side: 'left' } });
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton icon="add" label={label} isDisabled={pick.isPending} onPress={openMenu} />
      <SheetPresence>{image && <ImagePreviewSheet image={image} onClose={() => setImage(null)} />}</SheetPresence>
    </View>
  );
}
