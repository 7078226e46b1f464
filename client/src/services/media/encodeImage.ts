import { ApiError, MAX_IMAGE_SIDE, MAX_MEDIA_BYTE_COUNT } from '@nearlight/common';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getServices } from '../services';

const JPEG_QUALITY = 0.75;

/** Tried in order, as fractions of maxSide, until the JPEG is within MAX_MEDIA_BYTE_COUNT. */
const SIDE_RATIOS = [1, 0.75, 0.5];

export interface EncodedImage {
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

async function renderJpeg(uri: string, maxSide: number): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  // The first render gives the upright size, which a picker or camera does not always report.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxSide) {
    const size = image.width >= image.height ? { width: maxSide } : { height: maxSide };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const { uri: jpegUri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();

  const bytes = await getServices().fileSystem.readTemporaryFile(jpegUri);
  getServices().fileSystem.deleteTemporaryFile(jpegUri);
  return { bytes, width, height };
}

/** Re-encodes the pixels of the image at `uri`, which makes it upright and drops all its metadata. */
export async function encodeImage(uri: string, maxSide = MAX_IMAGE_SIDE): Promise<EncodedImage> {
  for (const ratio of SIDE_RATIOS) {
    const image = await renderJpeg(uri, Math.round(maxSide * ratio)).catch((error: unknown) => {
      throw new ApiError('mediaInvalid', `The image could not be decoded: ${String(error)}`);
    });
    if (image.bytes.length <= MAX_MEDIA_BYTE_COUNT) return image;
  }
  throw new ApiError('mediaTooLarge', `The image exceeds ${MAX_MEDIA_BYTE_COUNT} bytes at every size.`);
}
