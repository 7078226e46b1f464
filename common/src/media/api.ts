import * as z from 'zod';
import { emptySchema, timestampSchema } from '../api/primitives';
import { mediaKeySchema, mediaKindSchema } from './media';

export const mediaEndpoints = {
  /** The handler checks the size, so that an oversized upload gets its own reason. */
  uploadMedia: {
    request: z.object({ kind: mediaKindSchema, base64: z.base64() }),
    response: z.object({ key: mediaKeySchema }),
  },
  /** `path` is signed, short-lived, and relative to the functions URL. */
  getMediaUrl: { request: z.object({ key: mediaKeySchema }), response: z.object({ path: z.string() }) },
  /** Called after the download has succeeded. */
  markImageViewed: {
    request: z.object({ key: mediaKeySchema }),
    response: z.object({ mediaExpiresAt: timestampSchema.nullable() }),
  },
  /** Deletes an upload of the caller that no message uses. */
  deleteMedia: { request: z.object({ key: mediaKeySchema }), response: emptySchema },
};

export const mediaErrorReasons = [
  'mediaInvalid',
  'mediaTooLarge',
  'voiceTooLong',
  // One reason for an unknown, expired or deleted key, and for one that the caller may not use.
  'mediaUnavailable',
] as const;
