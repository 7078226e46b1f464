import * as z from 'zod';

/** Decodes the payload of a compact JWS. It does not check the signature. */
export const jwsPayloadSchema = z
  .jwt()
  .transform((jws): unknown => JSON.parse(Buffer.from(jws.split('.')[1] ?? '', 'base64url').toString()));
