import { areImagesUnlocked, IMAGE_UNLOCK_TEXT_COUNT, type Chat, type ProfileCard } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useUser } from '../../hooks/account/useSession';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { BackgroundFade, Banner, OfflineBanner } from '../shared';

function BannerFrame({ children }: { children: ReactNode }) {
  return (
    <View className="z-10 px-4 pt-3">
      {children}
      <BackgroundFade edge="bottom" height={24} />
    </View>
  );
}

/** Shows the connection state, else the progress toward images. The keyboard leaves no room for either. */
export function ConversationBanner({ chat, card }: { chat: Chat; card: ProfileCard }) {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  if (isKeyboardVisible) return null;
  if (isOffline) {
    return (
      <BannerFrame>
        <OfflineBanner message={t('chat.offlineMessage')} />
      </BannerFrame>
    );
  }
  if (areImagesUnlocked(chat)) return null;

  const required = IMAGE_UNLOCK_TEXT_COUNT;
  const getCount = (senderId: string) => Math.min(chat.textCounts[senderId] ?? 0, required);
  const progress = { required, name: card.displayName, ownCount: getCount(userId), otherCount: getCount(card.userId) };
  return (
    <BannerFrame>
      <Banner
        icon="image-outline"
        title={t('chat.imageUnlock.title', { required })}
        message={t('chat.imageUnlock.progress', progress)}
      />
    </BannerFrame>
  );
}
