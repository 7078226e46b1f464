import { MAX_IMAGE_SIDE } from '@nearlight/common';
import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { readVoiceFixture } from './media';

const PNG_HEADER_BYTE_COUNT = 33;

function createBlankImage() {
  return sharp({ create: { width: MAX_IMAGE_SIDE, height: MAX_IMAGE_SIDE, channels: 3, background: 'white' } });
}

/** A progressive JPEG whose last scan is repeated `extraScanCount` times. */
export async function createJpegWithScans(extraScanCount: number): Promise<Buffer> {
  const jpeg = await createBlankImage().jpeg({ progressive: true }).toBuffer();
  const lastScan = jpeg.subarray(jpeg.lastIndexOf(Buffer.from([0xff, 0xda])), -2);
  return Buffer.concat([jpeg.subarray(0, -2), ...Array<Buffer>(extraScanCount).fill(lastScan), jpeg.subarray(-2)]);
}

/** A PNG with 100 text chunks that decompress to 7 MB each. */
export async function createPngWithCompressedText(): Promise<Buffer> {
  const png = await createBlankImage().png().toBuffer();
  const chunk = Buffer.concat([
    Buffer.from('0000zTXta\0\0'),
    deflateSync(Buffer.alloc(7_000_000, 'a')),
    Buffer.alloc(4),
  ]);
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  const chunks = Array<Buffer>(100).fill(chunk);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTE_COUNT), ...chunks, png.subarray(PNG_HEADER_BYTE_COUNT)]);
}

export function createVoiceWithEmptyBoxes(): Buffer {
  return Buffer.concat([readVoiceFixture(), Buffer.from('\0\0\0\bfree'.repeat(100_000))]);
}
