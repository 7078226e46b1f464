import { Image } from 'expo-image';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IMAGE_BACKGROUND } from './Thumbnail';

const MAX_ZOOM_SCALE = 4;
/** In points, and in points per second. */
const SWIPE_DISTANCE = 120;
const SWIPE_VELOCITY = 900;

interface ZoomableImageProps {
  uri: string;
  aspectRatio: number;
  /** Not called while the image is zoomed, where the same drag pans it. */
  onSwipeDown: () => void;
}

/** Fills the window. A pinch or a double tap zooms, and a drag pans up to the image's edges. */
export function ZoomableImage({ uri, aspectRatio, onSwipeDown }: ZoomableImageProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function handlePanEnd({ translationY, velocityY }: { translationY: number; velocityY: number }) {
    const isZoomed = (zoomRef.current?.getState().scale ?? 1) > 1;
    if (!isZoomed && (translationY > SWIPE_DISTANCE || velocityY > SWIPE_VELOCITY)) onSwipeDown();
  }

  return (
    <GestureHandlerRootView>
      <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_ZOOM_SCALE} panMode="friction" onPanEnd={handlePanEnd}>
        <Image
          source={uri}
          accessibilityLabel={t('media.image.name')}
          // By default the image is decoded at the size of its view, which looks blurred when zoomed.
          allowDownscaling={false}
          cachePolicy="memory"
          style={[IMAGE_BACKGROUND, fitContainer(aspectRatio, windowSize)]}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
