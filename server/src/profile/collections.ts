import { profileSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';

export function getProfiles(database: Firestore) {
  return openCollection(database, 'profiles', profileSchema);
}
