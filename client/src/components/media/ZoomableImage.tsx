import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_ZOOM_SCALE = 4;

/** Fills the window. A pinch or a double tap zooms, and a drag pans up to the image's edges. */
export function ZoomableImage({ uri, aspectRatio }: { uri: string; aspectRatio: number }) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();

  return (
    <GestureHandlerRootView>
      <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
        <Image
          source={uri}
          accessibilityLabel={t('media.image.name')}
          // By default the image is decoded at the size of its view, which looks blurred when zoomed.
          allowDownscaling={false}
          cachePolicy="memory"
          style={fitContainer(aspectRatio, windowSize)}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
