import { idSchema, pulseFeedSchema, timestampSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { openCollection } from '../core/collections';

const presenceSchema = z.object({ userId: idSchema, cell: z.string(), updatedAt: timestampSchema });

export type Presence = z.infer<typeof presenceSchema>;

export function getPresences(database: Firestore) {
  return openCollection(database, 'presence', presenceSchema);
}

export function getPulseFeeds(database: Firestore) {
  return openCollection(database, 'pulseFeeds', pulseFeedSchema);
}
