import type { User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { openChat, type OpeningReply } from '../src/chat/openChat';
import { createEmptyPair, getPairReference } from '../src/sparks/collections';
import { createPublicContext } from './context';
import { database } from './database';

/** Opens a chat between two users without a stored Spark, and returns its id. */
export function createChat(
  userA: Pick<User, 'id'>,
  userB: Pick<User, 'id'>,
  momentId: string | null = null,
  reply: OpeningReply | null = null,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const spark = { id: randomUUID(), fromId: userA.id, toId: userB.id, momentId };
    const chatId = openChat(createPublicContext(), transaction, spark, reply);
    const pair = { ...createEmptyPair(userA.id, userB.id), chatId };
    transaction.set(getPairReference(database, userA.id, userB.id), pair);
    return chatId;
  });
}
