import { chatSchema, chatSummarySchema, messageSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter, openCollection } from '../core/collections';

export function getChats(database: Firestore) {
  return openCollection(database, 'chats', chatSchema);
}

export function getMessages(database: Firestore, chatId: string) {
  return openCollection(database, `chats/${chatId}/messages`, messageSchema);
}

export function getAllMessages(database: Firestore) {
  return database.collectionGroup('messages').withConverter(createConverter(messageSchema));
}

export function getChatSummaries(database: Firestore, userId: string) {
  return openCollection(database, `users/${userId}/chatSummaries`, chatSummarySchema);
}
