import type { ModerationResult } from '../src/moderation/moderateText';

/** The fixed rules judge an image by its width in pixels. */
export const BLOCKED_IMAGE_WIDTH = 666;
export const PENDING_IMAGE_WIDTH = 555;

export async function moderateImageByFixedRules(image: Buffer): Promise<ModerationResult> {
  const { default: sharp } = await import('sharp');
  const { width } = await sharp(image).metadata();
  if (width === BLOCKED_IMAGE_WIDTH) return 'blocked';
  return width === PENDING_IMAGE_WIDTH ? 'pending' : 'ok';
}
