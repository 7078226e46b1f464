import { Stack } from '../navigation/navigators';
import { ImageViewerScreen } from '../screens/media/ImageViewerScreen';
import { startMediaCleanup } from '../services/media/mediaCleanup';
import type { Area } from './area';

export type MediaRoutes = { ImageViewer: { chatId: string; messageId: string; uri: string } };

export const mediaArea: Area = {
  screens: {
    active: <Stack.Screen name="ImageViewer" component={ImageViewerScreen} options={{ animation: 'fade' }} />,
  },
  startListeners: startMediaCleanup,
};
