import { combineSubscriptions } from '../core/subscriptions';
import { Stack } from '../navigation/navigators';
import { ImageViewerScreen } from '../screens/media/ImageViewerScreen';
import { startMediaCleanup } from '../services/media/mediaCleanup';
import { startPlaybackLifecycle } from '../services/media/playbackLifecycle';
import type { Area } from './area';

export const mediaArea: Area = {
  screens: {
    active: (
      <Stack.Screen
        name="ImageViewer"
        component={ImageViewerScreen}
        // Since iOS 26 a swipe from anywhere goes back, which would compete with panning a zoomed image.
        options={{ animation: 'fade', fullScreenGestureEnabled: false }}
      />
    ),
  },
  startListeners: () => combineSubscriptions([startMediaCleanup(), startPlaybackLifecycle()]),
};
