import sharp from 'sharp';
import { createJpegWithScans, createPngWithCompressedText } from '../../test/costlyMedia';
import { limitDecodingCost } from './limitDecodingCost';

it('accepts an ordinary progressive JPEG', async () => {
  const jpeg = await createJpegWithScans(0);

  expect(limitDecodingCost(jpeg)).toBe(jpeg);
});

it('rejects a JPEG with more than 32 scans', async () => {
  expect(limitDecodingCost(await createJpegWithScans(23))).toBeNull();
});

it('removes the compressed text of a PNG and keeps its pixels', async () => {
  const png = limitDecodingCost(await createPngWithCompressedText());

  expect(png.includes('zTXt')).toBe(false);
  expect((await sharp(png).stats()).dominant).toEqual({ r: 248, g: 248, b: 248 });
});
