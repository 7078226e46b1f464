import { purchaseSchema, type StoreName } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { v5 as createNameBasedUuid } from 'uuid';
import { openCollection } from '../core/collections';

export function getPurchases(database: Firestore) {
  return openCollection(database, 'purchases', purchaseSchema);
}

/** The id depends only on the store's transaction, so no transaction can be granted twice. */
export function getPurchaseReference(database: Firestore, store: StoreName, storeTxId: string) {
  return getPurchases(database).doc(createNameBasedUuid(`${store}:${storeTxId}`, createNameBasedUuid.URL));
}

export function querySubscriptions(database: Firestore, userId: string) {
  return getPurchases(database).where('userId', '==', userId).where('kind', '==', 'subscription');
}
