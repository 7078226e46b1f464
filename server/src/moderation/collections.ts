import { blockSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';

export function getBlocks(database: Firestore) {
  return openCollection(database, 'blocks', blockSchema);
}
