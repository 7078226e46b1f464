import { blockSchema, formatBlockId, SAFETY_LIST_PAGE_SIZE, type Block } from '@nearlight/common';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type FirestoreError,
} from 'firebase/firestore';
import { parseDocument, subscribeToQuery, type Unsubscribe } from '../../core/subscriptions';
import { useBlockStore } from '../../stores/moderation/blockStore';
import { getServices } from '../services';

function createPageQuery(blockerId: string) {
  return query(
    collection(getServices().firestore, 'blocks'),
    where('blockerId', '==', blockerId),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(SAFETY_LIST_PAGE_SIZE),
  );
}

/** Keeps the first page in useBlockStore. */
export function subscribeToNewestBlocks(blockerId: string, onError: (error: FirestoreError) => void): Unsubscribe {
  const storeBlocks = (blocks: Block[]) => useBlockStore.setState({ blocks, savedAt: Date.now() });
  return subscribeToQuery(createPageQuery(blockerId), blockSchema, storeBlocks, onError);
}

export async function fetchBlocksAfter({ blockerId, blockedId, createdAt }: Block): Promise<Block[]> {
  const cursor = startAfter(createdAt, formatBlockId(blockerId, blockedId));
  const { docs } = await getDocsFromServer(query(createPageQuery(blockerId), cursor));
  return docs.flatMap((snapshot) => parseDocument(snapshot, blockSchema) ?? []);
}
