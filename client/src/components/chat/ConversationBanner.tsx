import { areImagesUnlocked, IMAGE_UNLOCK_TEXT_COUNT, type Chat, type ProfileCard } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsOffline } from '../../hooks/useDevice';
import { useUser } from '../../hooks/useSession';
import { Banner, OfflineBanner } from '../shared';

// The negative margin lets messages scroll under the banner.
const MARGIN_CLASS_NAME = 'z-10 mx-4 -mb-5 mt-3';

/** Shows the connection state, else the progress toward images. The keyboard leaves no room for either. */
export function ConversationBanner({ chat, card }: { chat: Chat; card: ProfileCard }) {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  if (isKeyboardVisible) return null;
  if (isOffline) return <OfflineBanner message={t('chat.offlineMessage')} className={MARGIN_CLASS_NAME} />;
  if (areImagesUnlocked(chat)) return null;

  const required = IMAGE_UNLOCK_TEXT_COUNT;
  const getCount = (senderId: string) => Math.min(chat.textCounts[senderId] ?? 0, required);
  const progress = { required, name: card.displayName, ownCount: getCount(userId), otherCount: getCount(card.userId) };
  return (
    <Banner
      icon="image-outline"
      title={t('chat.imageUnlock.title', { required })}
      message={t('chat.imageUnlock.progress', progress)}
      className={MARGIN_CLASS_NAME}
    />
  );
}
