import { countSchema, distanceBandSchema, idSchema, timestampSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

const splitPickSchema = z.object({
  pickerId: idSchema,
  pickedId: idSchema,
  count: countSchema,
  /** The band that the first picked card showed. Absent from a pick that was stored without one. */
  band: distanceBandSchema.optional(),
  pickedAt: timestampSchema,
});

export function getSplitPicks(database: Firestore) {
  return openCollection(database, 'splitPicks', splitPickSchema);
}

export function getSplitPickReference(database: Firestore, pickerId: string, pickedId: string) {
  return getSplitPicks(database).doc(`${pickerId}_${pickedId}`);
}
