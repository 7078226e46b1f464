import type { MediaKind, Message, User } from '@nearlight/common';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { PublicRequestContext } from '../src/core/context';
import { readSignedMedia } from '../src/media/downloadMedia';
import { measureVoice } from '../src/media/measureVoice';
import { sanitizeImage } from '../src/media/sanitizeImage';
import { storeUpload } from '../src/media/uploadMedia';
import { callFunction, createContext, createPublicContext } from './context';
import { PENDING_IMAGE_WIDTH } from './fixedImageModeration';

type Overrides = Partial<PublicRequestContext>;

export function createJpeg(width = 320, height = 240): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** Mono AAC in MP4, generated with ffmpeg's `sine` and `anullsrc` sources. */
export function readVoiceFixture(name: 'tone3s' | 'silence60s' | 'silence62s' = 'tone3s'): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures/voice', `${name}.m4a`));
}

/** Returns the media key. */
export async function uploadBytes(user: User, kind: MediaKind, bytes: Buffer, overrides?: Overrides): Promise<string> {
  return (await callFunction('uploadMedia', user, { kind, base64: bytes.toString('base64') }, overrides)).key;
}

// sendImage and sendVoice bypass uploadMedia, whose dynamic imports neither Playwright nor the phone presets can load.
export async function sendImage(sender: User, chatId: string, image?: Buffer, overrides?: Overrides): Promise<Message> {
  const upload = await sanitizeImage(image ?? (await createJpeg()), 75);
  const isPending = overrides?.adapters
    ? (await overrides.adapters.moderateImage(upload.bytes)) === 'pending'
    : upload.measurements.width === PENDING_IMAGE_WIDTH;
  const moderationState = isPending ? 'pending' : 'ok';
  const mediaKey = await storeUpload(createContext(sender, overrides), 'image', { ...upload, moderationState });
  return (await callFunction('sendMessage', sender, { chatId, kind: 'image', mediaKey }, overrides)).message;
}

export async function sendVoice(
  sender: User,
  chatId: string,
  waveform = [20, 80, 50],
  overrides?: Overrides,
): Promise<Message> {
  const bytes = readVoiceFixture();
  const upload = { bytes, measurements: measureVoice(bytes), moderationState: 'ok' } as const;
  const mediaKey = await storeUpload(createContext(sender, overrides), 'voice', upload);
  return (await callFunction('sendMessage', sender, { chatId, kind: 'voice', mediaKey, waveform }, overrides)).message;
}

/** Returns what downloadMedia serves for `signedPath`, or null for its 404. */
export function downloadPath(signedPath: string, overrides?: Overrides) {
  const query = Object.fromEntries(new URL(signedPath, 'https://functions.example').searchParams);
  return readSignedMedia(createPublicContext(overrides), query);
}

export async function createGeotaggedJpeg(width: number, height: number): Promise<Buffer> {
  return sharp(await createJpeg(width, height))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .toBuffer();
}

/** Makes the image upright, resizes it and drops its metadata, as the phones' image manipulator does. */
export async function renderImage(
  image: Uint8Array,
  size?: { width?: number; height?: number },
  format: 'jpeg' | 'png' | 'webp' = 'jpeg',
) {
  const pipeline = sharp(Buffer.from(image)).autoOrient().resize(size).toFormat(format);
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

export async function inspectImage(image: Uint8Array) {
  const { width, height, exif } = await sharp(Buffer.from(image)).metadata();
  return { width, height, hasExif: exif !== undefined };
}

/** Transparent, with a black square in the middle. */
export function createTransparentPng(): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 64, channels: 4, background: 'black' } })
    .extend({ top: 64, bottom: 64, left: 64, right: 64, background: 'transparent' })
    .png()
    .toBuffer();
}

/** Has an alpha channel, and noise that no PNG of 1,200 pixels holds within MAX_MEDIA_BYTE_COUNT. */
export function createNoisyPng(borderColour: 'transparent' | 'white'): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: 1000, height: 1000, channels: 3, background: 'black', noise } })
    .ensureAlpha()
    .extend({ top: 100, bottom: 100, left: 100, right: 100, background: borderColour })
    .png()
    .toBuffer();
}

/** Returns the grey level at a position, from 0 for black to 255 for white. */
export async function readGreyLevel(image: Buffer, left: number, top: number): Promise<number> {
  return (await sharp(image).extract({ left, top, width: 1, height: 1 }).greyscale().raw().toBuffer()).readUInt8();
}
