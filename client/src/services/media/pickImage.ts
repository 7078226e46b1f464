import { launchImageLibraryAsync } from 'expo-image-picker';
import { encodeImage, type EncodedImage } from './encodeImage';
import { deleteTemporaryFile } from './fileSystem';

/** Opens the system's picker, which needs no permission. Returns null when the user cancels. */
export async function pickImage(): Promise<EncodedImage | null> {
  const uri = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
  if (uri === undefined) return null;
  try {
    return await encodeImage(uri);
  } finally {
    // The picker's copy still holds the photo's location.
    deleteTemporaryFile(uri);
  }
}
