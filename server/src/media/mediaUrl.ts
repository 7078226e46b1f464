import { getEndpointPath, idSchema, MINUTE_MS } from '@nearlight/common';
import { timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import type { ServerContext } from '../core/context';
import { createKeyedHash } from '../core/identifiers';

export const MEDIA_URL_LIFETIME_MS = 5 * MINUTE_MS;

const signedQuerySchema = z.object({
  mediaId: idSchema,
  audience: z.enum(['user', 'moderator']),
  expiresAt: z.string().regex(/^\d{1,15}$/),
  signature: z.hash('sha256'),
});

type MediaGrant = Omit<z.infer<typeof signedQuerySchema>, 'signature'>;

function signGrant(context: ServerContext, { mediaId, audience, expiresAt }: MediaGrant): string {
  return createKeyedHash(context, 'mediaUrl', `${mediaId}:${audience}:${expiresAt}`);
}

/** Returns a signed path, relative to the functions URL. The caller has checked that `audience` may read the media. */
export function createMediaPath(context: ServerContext, mediaId: string, audience: MediaGrant['audience']): string {
  const grant = { mediaId, audience, expiresAt: String(context.now + MEDIA_URL_LIFETIME_MS) };
  const query = new URLSearchParams({ ...grant, signature: signGrant(context, grant) });
  return `${getEndpointPath('downloadMedia')}?${query}`;
}

/** Returns null when `query` is malformed, altered or expired. */
export function verifyMediaQuery(context: ServerContext, query: unknown): MediaGrant | null {
  const { data: grant } = signedQuerySchema.safeParse(query);
  if (grant === undefined || Number(grant.expiresAt) <= context.now) return null;
  return timingSafeEqual(Buffer.from(grant.signature), Buffer.from(signGrant(context, grant))) ? grant : null;
}
