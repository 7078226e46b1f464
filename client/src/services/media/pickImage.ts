import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { getServices } from '../services';
import { encodeImage, type EncodedImage } from './encodeImage';

// iOS returns the image while its picker is still animating out, and can reject to present a sheet during that.
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 500 : 0;

/** Opens the system's picker, which needs no permission. Returns null when the user cancels. */
export async function pickImage(): Promise<EncodedImage | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (asset === undefined) return null;
  const { uri, mimeType } = asset;
  try {
    const dismissal = new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
    const [image] = await Promise.all([encodeImage(uri, { canBeTransparent: mimeType !== 'image/jpeg' }), dismissal]);
    return image;
  } finally {
    // The picker's copy still holds the photo's location.
    getServices().fileSystem.deleteTemporaryFile(uri);
  }
}
