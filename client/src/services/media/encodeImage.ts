import { ApiError, MAX_IMAGE_SIDE, MAX_MEDIA_BYTE_COUNT } from '@nearlight/common';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getServices } from '../services';

const JPEG_QUALITY = 0.75;

// Each is a fraction of maxSide. They are tried in order until the file is within MAX_MEDIA_BYTE_COUNT.
const JPEG_SIDE_RATIOS = [1, 0.75, 0.5];
/** At the last one, even uncompressed pixels fit. */
const PNG_SIDE_RATIOS = [1, 0.75, 0.6, 0.45, 0.35, 0.28];

const TRANSPARENCY_CHECK_SIDE = 800;
/** A WebP file with transparency starts with this chunk, whose first byte holds the alpha flag. */
const WEBP_EXTENDED_HEADER = { name: 'VP8X', nameOffset: 12, flagsOffset: 20, alphaFlag: 0x10 };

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

/** The manipulator gives no access to pixels, but its WebP encoder omits the alpha channel of an opaque image. */
async function hasTransparency(uri: string): Promise<boolean> {
  const { name, nameOffset, flagsOffset, alphaFlag } = WEBP_EXTENDED_HEADER;
  const { bytes } = await renderImage(uri, SaveFormat.WEBP, TRANSPARENCY_CHECK_SIDE);
  const chunkName = String.fromCharCode(...bytes.subarray(nameOffset, nameOffset + name.length));
  return chunkName === name && ((bytes[flagsOffset] ?? 0) & alphaFlag) !== 0;
}

function throwInvalidImage(error: unknown): never {
  throw new ApiError('mediaInvalid', `The image could not be decoded: ${String(error)}`);
}

/**
 * Re-encodes the pixels of the image at `uri`, which makes it upright and drops all its metadata. A transparent image
 * stays a PNG, which the server puts on white: the manipulator cannot add a background, and Android's JPEG gets a black one.
 */
export async function encodeImage(
  uri: string,
  { maxSide = MAX_IMAGE_SIDE, canBeTransparent = false },
): Promise<EncodedImage> {
  const isTransparent = canBeTransparent && (await hasTransparency(uri).catch(throwInvalidImage));
  const format = isTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
  for (const sideRatio of isTransparent ? PNG_SIDE_RATIOS : JPEG_SIDE_RATIOS) {
    const image = await renderImage(uri, format, Math.round(maxSide * sideRatio)).catch(throwInvalidImage);
    if (image.bytes.length <= MAX_MEDIA_BYTE_COUNT) return image;
  }
  throw new ApiError('mediaTooLarge', `The image exceeds ${MAX_MEDIA_BYTE_COUNT} bytes at every size.`);
}
