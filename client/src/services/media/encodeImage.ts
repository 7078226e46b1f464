import { ApiError, MAX_IMAGE_SIDE, MAX_MEDIA_BYTE_COUNT } from '@nearlight/common';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getServices } from '../services';

const JPEG_QUALITY = 0.75;

/** Tried in order until the file is within MAX_MEDIA_BYTE_COUNT. `sideRatio` is a fraction of maxSide. */
const JPEG_ENCODINGS = [1, 0.75, 0.5].map((sideRatio) => ({ format: SaveFormat.JPEG, sideRatio }));

/**
 * Tried first for an image that can be transparent. Android writes transparency to a JPEG as black, and the manipulator
 * cannot add a background, so the server does.
 */
const PNG_ENCODINGS = [1, 0.75].map((sideRatio) => ({ format: SaveFormat.PNG, sideRatio }));

export interface EncodedImage {
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

async function renderImage(uri: string, format: SaveFormat, maxSide: number): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  // The first render gives the upright size, which a picker or camera does not always report.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxSide) {
    const size = image.width >= image.height ? { width: maxSide } : { height: maxSide };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const { uri: savedUri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();

  const bytes = await getServices().fileSystem.readTemporaryFile(savedUri);
  getServices().fileSystem.deleteTemporaryFile(savedUri);
  return { bytes, width, height };
}

/** Re-encodes the pixels of the image at `uri`, which makes it upright and drops all its metadata. */
export async function encodeImage(
  uri: string,
  { maxSide = MAX_IMAGE_SIDE, canBeTransparent = false },
): Promise<EncodedImage> {
  for (const { format, sideRatio } of [...(canBeTransparent ? PNG_ENCODINGS : []), ...JPEG_ENCODINGS]) {
    const image = await renderImage(uri, format, Math.round(maxSide * sideRatio)).catch((error: unknown) => {
      throw new ApiError('mediaInvalid', `The image could not be decoded: ${String(error)}`);
    });
    if (image.bytes.length <= MAX_MEDIA_BYTE_COUNT) return image;
  }
  throw new ApiError('mediaTooLarge', `The image exceeds ${MAX_MEDIA_BYTE_COUNT} bytes at every size.`);
}
