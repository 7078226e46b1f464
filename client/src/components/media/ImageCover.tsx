import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useColors } from '../../hooks/shared/useColors';
import { HeroBackground, Icon, Text } from '../shared';

interface ImageCoverProps {
  icon: IconName;
  title: string;
  message?: string;
  isLoading: boolean;
}

/** Shows nothing of the image: its bytes are not downloaded until the user asks. */
export function ImageCover({ icon, title, message, isLoading }: ImageCoverProps) {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center gap-1 px-4 py-4">
      <HeroBackground />
      <View className="mb-1 h-12 w-12 items-center justify-center rounded-full bg-onHero/15">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.onHero} />
        ) : (
          <Icon name={icon} size={23} color="onHero" />
        )}
      </View>
      <Text variant="label" weight="bold" color="onHero" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="footnote" color="onHeroMuted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}
