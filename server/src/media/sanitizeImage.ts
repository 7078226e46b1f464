import { ApiError, MAX_IMAGE_SIDE } from '@nearlight/common';
import sharp from 'sharp';
import { limitDecodingCost } from './limitDecodingCost';

/** Leaves room below Firestore's document limit of 1 MiB for the growth that re-encoding can cause. */
const MAX_STORED_BYTE_COUNT = 1_000_000;

// libvips would otherwise keep decoded images, verification frames among them, in memory.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new ApiError('mediaInvalid', 'The upload is not a complete JPEG or PNG image.');
}

/** Checks the real type and pixel count, and re-encodes the image as an upright JPEG, on white and without metadata. */
export async function sanitizeImage(upload: Buffer, quality: number) {
  // Checked first, so that no other decoder of libvips sees an upload.
  const image = limitDecodingCost(upload) ?? throwInvalidImage();

  const { width, height } = await sharp(image, { limitInputPixels: false }).metadata().catch(throwInvalidImage);
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    throw new ApiError('mediaTooLarge', `The image has width=${width}, height=${height}; at most ${MAX_IMAGE_SIDE}.`);
  }

  const { data, info } = await sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  if (data.length > MAX_STORED_BYTE_COUNT) {
    throw new ApiError('mediaTooLarge', `The re-encoded image has ${data.length} bytes.`);
  }
  return { bytes: data, measurements: { width: info.width, height: info.height } };
}
