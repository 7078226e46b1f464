import { SPLIT_UNLOCK_PICK_COUNT } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Icon, Text } from '../shared';

/** The foot of a Split card, with one bolt per pick. The card around it is the button. */
export function PickPill({ count, isPicked }: { count: number; isPicked: boolean }) {
  const { t } = useTranslation();
  const { isSmallPhone, isVeryNarrow } = useWindowSize();
  // With large text the cards are stacked, and have the window's width.
  const isCompact = isSmallPhone && !isVeryNarrow;
  const color = isPicked ? 'onPrimary' : 'onPrimaryContainer';

  return (
    <View
      className={`flex-row items-center justify-center gap-1.5 rounded-full px-1.5 py-1 ${isSmallPhone ? 'min-h-9' : 'min-h-11'} ${isPicked ? 'bg-primary' : 'bg-primaryContainer'}`}
    >
      <View className="flex-row">
        {Array.from({ length: SPLIT_UNLOCK_PICK_COUNT }, (_, index) => (
          <Icon key={index} isInline name={index < count ? 'flash' : 'flash-outline'} size={14} color={color} />
        ))}
      </View>
      <Text variant="caption" weight="bold" color={color}>
        {t(isCompact ? 'split.shortCounter' : 'split.counter', { count, total: SPLIT_UNLOCK_PICK_COUNT })}
      </Text>
    </View>
  );
}
