import { LIGHT_COLORS } from '@nearlight/common';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const WIDTH = 224;
const MIN_HEIGHT = 150;
const MAX_HEIGHT = 290;

/** The server flattens a transparent image on white, and the sender's own copy must look the same. */
export const IMAGE_BACKGROUND = { backgroundColor: LIGHT_COLORS.surface };

interface ThumbnailProps {
  isOwn: boolean;
  uri: string | null | undefined;
  size: { width: number; height: number };
  /** Drawn in place of the image. */
  children?: ReactNode;
}

/** Has the image's shape before it loads, so that the list does not jump. */
export function Thumbnail({ isOwn, uri, size, children }: ThumbnailProps) {
  const { t } = useTranslation();
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, (WIDTH * size.height) / size.width));

  return (
    <View
      className={`max-w-full overflow-hidden rounded-[19px] bg-surfaceMuted ${isOwn ? 'rounded-br' : 'rounded-bl'}`}
      style={{ width: WIDTH, minHeight: height }}
    >
      {uri ? (
        // expo-image's disk cache would keep a copy after the image has expired.
        <Image
          source={uri}
          accessibilityLabel={t('media.image.name')}
          cachePolicy="memory"
          style={[IMAGE_BACKGROUND, { height }]}
        />
      ) : (
        children
      )}
    </View>
  );
}
