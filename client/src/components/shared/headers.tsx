import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  isOnHero?: boolean;
}

/** The header of a tab or a modal screen. */
export function LargeHeader({ title, subtitle, actions, isOnHero = false }: LargeHeaderProps) {
  const { isVeryNarrow } = useWindowSize();
  const subtitleText = subtitle !== undefined && (
    <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'} maxFontSizeMultiplier={1.3}>
      {subtitle}
    </Text>
  );

  // With large text, the subtitle extends below the actions so that it does not wrap.
  return (
    <View className="px-5 pb-3">
      <View className="flex-row items-center gap-2">
        <View className="min-h-11 flex-1 justify-center">
          <Text
            role="heading"
            variant="display"
            color={isOnHero ? 'onHero' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
          {!isVeryNarrow && subtitleText}
        </View>
        {actions}
      </View>
      {isVeryNarrow && subtitleText}
    </View>
  );
}

export function BackButton({ onPress, variant }: Partial<Pick<IconButtonProps, 'onPress' | 'variant'>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-back" label={t('shared.back')} variant={variant} onPress={onPress ?? navigation.goBack} />
  );
}

interface StackHeaderProps {
  title?: string;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, actions }: StackHeaderProps) {
  const { isSmallPhone } = useWindowSize();
  // With a second line available, a single word would break instead of shrinking.
  const lineCount = title?.includes(' ') ? 2 : 1;

  return (
    <View className="flex-row items-center gap-3 px-5 pb-3">
      <BackButton />
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant={isSmallPhone ? 'heading' : 'title'}
            numberOfLines={lineCount}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

export function SectionTitle({ title, className = '' }: { title: string; className?: string }) {
  return (
    <Text role="heading" variant="caption" weight="bold" color="textMuted" className={className}>
      {title}
    </Text>
  );
}
