import { areImagesUnlocked, IMAGE_UNLOCK_TEXT_COUNT, type Chat } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { IconName } from '../../constants/icons';
import { useUser } from '../../hooks/account/useSession';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { Icon, Text } from '../shared';
import { TONES, type Tone } from '../shared/tones';

/** The strip never scrolls away, so it must leave the messages room at any text size. */
const MAX_FONT_SCALE = 1.15;

interface StripProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
}

function Strip({ tone, icon, title, message }: StripProps) {
  const { containerClassName, color } = TONES[tone];
  const textProps = { variant: 'footnote', color, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <View aria-live="polite" className={`items-center px-2 py-2 ${containerClassName}`}>
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon name={icon} size={14} color={color} />
        <Text {...textProps} weight="semibold" className="shrink">
          {title}
        </Text>
      </View>
      {message !== undefined && (
        <Text {...textProps} className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

/** Shows the connection state, else the progress toward images. The keyboard leaves no room for either. */
export function ConversationBanner({ chat }: { chat: Chat | undefined }) {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const { address, isPaused } = useConversationScope();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  if (isKeyboardVisible || isPaused) return null;
  if (isOffline) {
    return (
      <Strip
        tone="primary"
        icon="cloud-offline-outline"
        title={t('shared.offlineTitle')}
        message={t('chat.offlineMessage')}
      />
    );
  }
  if (chat === undefined || areImagesUnlocked(chat)) return null;

  const required = IMAGE_UNLOCK_TEXT_COUNT;
  const ownCount = Math.min(chat.textCounts[userId] ?? 0, required);
  const otherCount = Math.min(chat.textCounts[address.recipientId] ?? 0, required);
  const progress = t('chat.imageUnlock.progress', { required, ownCount, otherCount });
  return (
    <Strip
      tone="info"
      icon="image-outline"
      title={t('chat.imageUnlock.title', { required })}
      message={ownCount + otherCount > 0 ? progress : undefined}
    />
  );
}
