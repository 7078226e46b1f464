import { ApiError, MAX_IMAGE_SIDE } from '@nearlight/common';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Leaves room below Firestore's document limit of 1 MiB for the growth that re-encoding can cause. */
const MAX_STORED_BYTE_COUNT = 1_000_000;

// libvips would otherwise keep decoded images, verification frames among them, in memory.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new ApiError('mediaInvalid', 'The upload is not a complete JPEG image.');
}

/** Checks the real type and pixel count, and re-encodes the image upright and without metadata. */
export async function sanitizeImage(upload: Buffer, quality: number) {
  // Checked first, so that no other decoder of libvips sees an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwInvalidImage();

  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(throwInvalidImage);
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    throw new ApiError('mediaTooLarge', `The image has width=${width}, height=${height}; at most ${MAX_IMAGE_SIDE}.`);
  }

  const { data, info } = await sharp(upload)
    .autoOrient()
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  if (data.length > MAX_STORED_BYTE_COUNT) {
    throw new ApiError('mediaTooLarge', `The re-encoded image has ${data.length} bytes.`);
  }
  return { bytes: data, measurements: { width: info.width, height: info.height } };
}
