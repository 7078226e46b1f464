import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOwnProfileHidden } from '../../hooks/chat/useIsOwnProfileHidden';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { IconTile, Text, useBottomBarLayout, useBottomInset } from '../shared';

export function ConversationFooter({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  const handleLayout = useBottomBarLayout();
  return (
    <View onLayout={handleLayout} className="gap-2.5 border-t border-border bg-surface pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}

/** Replaces the composer while a moderator has hidden either profile. */
export function PausedNotice() {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const isOwnProfileHidden = useIsOwnProfileHidden();
  return (
    <ConversationFooter>
      <View aria-live="polite" className="flex-row items-center gap-3 px-4">
        {!isNarrow && <IconTile icon="pause" size={40} />}
        <View className="flex-1">
          <Text weight="bold" maxFontSizeMultiplier={1.3}>
            {t('chat.paused.heading')}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t(isOwnProfileHidden ? 'chat.paused.ownMessage' : 'chat.paused.message')}
          </Text>
        </View>
      </View>
    </ConversationFooter>
  );
}
