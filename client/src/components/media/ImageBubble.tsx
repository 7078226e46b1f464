import type { Message } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasErrorReason } from '../../core/apiErrors';
import { useFileUri } from '../../hooks/media/useFileUri';
import { useAction } from '../../hooks/shared/useAction';
import { useNowSelector } from '../../hooks/shared/useNow';
import { cachedFiles } from '../../services/media/mediaFiles';
import { hasMediaExpired, loadMessageMedia } from '../../services/media/messageMedia';
import { useMediaCacheStore } from '../../stores/media/mediaCacheStore';
import { EmptyBubble, MediaBubble, type BubbleOwner } from '../chat/Bubble';
import { ImageCover } from './ImageCover';
import { Thumbnail } from './Thumbnail';

interface ImageBubbleProps extends BubbleOwner {
  message: Message;
  size: { width: number; height: number };
  otherUserId: string;
}

export function ImageBubble({ message, size, otherUserId, ...owner }: ImageBubbleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useNowSelector((now) => hasMediaExpired(message, now));
  const cachedFileName = useMediaCacheStore(
    ({ entries }) => entries.find(({ messageId }) => messageId === message.id)?.fileName ?? null,
  );
  const uri = useFileUri(cachedFiles, cachedFileName);

  const open = useAction(async () => {
    const loadedUri = await loadMessageMedia(message, otherUserId);
    if (navigation.isFocused()) {
      const aspectRatio = size.width / size.height;
      navigation.navigate('ImageViewer', {
        chatId: message.chatId,
        messageId: message.id,
        uri: loadedUri,
        aspectRatio,
      });
    }
  });

  if (hasExpired || hasErrorReason(open.error, 'mediaUnavailable')) {
    return <EmptyBubble icon="hourglass-outline" text={t('media.image.expired')} isOwn={owner.isOwn} />;
  }

  const isWarning = !owner.isOwn && message.moderationState === 'pending';

  function getCoverContent() {
    if (open.error !== null) return { icon: 'refresh', title: t('media.image.loadFailed') } as const;
    if (isWarning) {
      const title = t('media.image.sensitiveTitle');
      return { icon: 'warning-outline', title, message: t('media.image.sensitiveMessage') } as const;
    }
    const note = t(message.mediaExpiresAt === null ? 'media.image.lasting' : 'media.image.expiresAfterViewing');
    return { icon: 'eye-outline', title: t('media.image.tapToView'), message: owner.isOwn ? undefined : note } as const;
  }

  // A flagged image stays covered in the conversation after it has been viewed.
  const isCovered = uri === null || isWarning;
  const cover = getCoverContent();
  const label = [t('media.image.name'), ...(isCovered ? [cover.title] : [])].join(', ');

  return (
    <MediaBubble {...owner} label={label} onPress={open.run} className="p-[3px]">
      <Thumbnail isOwn={owner.isOwn} uri={isCovered ? null : uri} size={size}>
        {isCovered && <ImageCover {...cover} isLoading={open.isPending} />}
      </Thumbnail>
    </MediaBubble>
  );
}
