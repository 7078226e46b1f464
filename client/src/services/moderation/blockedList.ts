import { blockSchema, SAFETY_LIST_PAGE_SIZE } from '@nearlight/common';
import { collection, documentId, orderBy, query, where } from 'firebase/firestore';
import { getBackend } from '../../core/backend';
import { createLiveList } from '../../core/liveList';

export const blockedList = createLiveList({
  name: 'blockedList',
  itemSchema: blockSchema,
  pageSize: SAFETY_LIST_PAGE_SIZE,
  savedCount: SAFETY_LIST_PAGE_SIZE,
  createQuery: (userId) =>
    query(
      collection(getBackend().firestore, 'blocks'),
      where('blockerId', '==', userId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
    ),
});
