import {
  auditEntrySchema,
  blockSchema,
  evidenceHoldSchema,
  formatBlockId,
  heldContentSchema,
  hiddenContentSchema,
  moderatorSchema,
  reportSchema,
} from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';

export function getBlocks(database: Firestore) {
  return openCollection(database, 'blocks', blockSchema);
}

export function getBlockReference(database: Firestore, blockerId: string, blockedId: string) {
  return getBlocks(database).doc(formatBlockId(blockerId, blockedId));
}

export function getReports(database: Firestore) {
  return openCollection(database, 'reports', reportSchema);
}

export function getHiddenContent(database: Firestore) {
  return openCollection(database, 'hiddenContent', hiddenContentSchema);
}

export function getAuditLog(database: Firestore) {
  return openCollection(database, 'auditLog', auditEntrySchema);
}

export function getModerators(database: Firestore) {
  return openCollection(database, 'moderators', moderatorSchema);
}

export function getEvidenceHolds(database: Firestore) {
  return openCollection(database, 'evidenceHolds', evidenceHoldSchema);
}

export function getHeldContent(database: Firestore) {
  return openCollection(database, 'heldContent', heldContentSchema);
}
