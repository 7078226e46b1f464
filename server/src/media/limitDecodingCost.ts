const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');

const JPEG_SCAN_MARKER = Buffer.from([0xff, 0xda]);
/** The decoder passes over every pixel for each scan, even an empty one. Encoders write about 10, or 18 for CMYK. */
const MAX_JPEG_SCAN_COUNT = 32;

/** The other chunks hold metadata, which the decoder would decompress to gigabytes. */
const PNG_PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
/** The length, the type and the checksum. */
const PNG_CHUNK_FRAME_BYTE_COUNT = 12;

function hasSignature(upload: Buffer, signature: Buffer): boolean {
  return upload.subarray(0, signature.length).equals(signature);
}

/** Image data cannot contain the marker, because an encoder escapes each 0xff in it. */
function hasTooManyScans(jpeg: Buffer): boolean {
  let offset = 0;
  for (let scanCount = 0; scanCount <= MAX_JPEG_SCAN_COUNT; scanCount++) {
    offset = jpeg.indexOf(JPEG_SCAN_MARKER, offset + 1);
    if (offset === -1) return false;
  }
  return true;
}

function removePngMetadata(png: Buffer): Buffer {
  const chunks: Buffer[] = [PNG_SIGNATURE];
  for (let offset = PNG_SIGNATURE.length; offset + PNG_CHUNK_FRAME_BYTE_COUNT <= png.length;) {
    const chunk = png.subarray(offset, offset + PNG_CHUNK_FRAME_BYTE_COUNT + png.readUInt32BE(offset));
    if (PNG_PIXEL_CHUNK_TYPES.includes(chunk.toString('latin1', 4, 8))) chunks.push(chunk);
    offset += chunk.length;
  }
  return Buffer.concat(chunks);
}

/** Returns a JPEG or PNG whose decoding cost is bounded by its pixel count, or null for any other upload. */
export function limitDecodingCost(upload: Buffer): Buffer | null {
  if (hasSignature(upload, PNG_SIGNATURE)) return removePngMetadata(upload);
  return hasSignature(upload, JPEG_SIGNATURE) && !hasTooManyScans(upload) ? upload : null;
}
