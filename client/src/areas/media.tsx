import { Stack } from '../navigation/navigators';
import { ImageViewerScreen } from '../screens/media/ImageViewerScreen';
import { startMediaCleanup } from '../services/media/mediaCleanup';
import { startPlaybackLifecycle } from '../services/media/playbackLifecycle';
import { combineSubscriptions } from '../services/subscriptions';
import type { Area } from './area';

export type MediaRoutes = { ImageViewer: { chatId: string; messageId: string; uri: string; aspectRatio: number } };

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
