import * as z from 'zod';
import { DAY_MS, SECOND_MS } from '../time';

export const mediaKindSchema = z.enum(['image', 'voice', 'verification']);

export type MediaKind = z.infer<typeof mediaKindSchema>;

export const MAX_MEDIA_BYTE_COUNT = 900_000;

/** The longer side of an image after the device has resized it, in pixels. */
export const MAX_IMAGE_SIDE = 1600;

export const MAX_VOICE_DURATION_MS = 60 * SECOND_MS;

/** Both apply only to an image whose sender was not Pro when sending it. */
export const VIEWED_IMAGE_LIFETIME_MS = DAY_MS;
export const UNVIEWED_IMAGE_LIFETIME_MS = 30 * DAY_MS;

/** A media id. The key of a verification frame adds "." and the secret that decrypts it. */
export const mediaKeySchema = z.string().regex(/^[0-9a-f-]{36}(\.[\w-]{43})?$/);
