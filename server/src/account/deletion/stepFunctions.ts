import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { closeChat } from '../../chat/closeChat';
import { getChats } from '../../chat/collections';
import { purgeChats } from '../../chat/purgeChats';
import { deleteInBatches } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { getModerators } from '../../moderation/collections';
import { getReplies } from '../../moments/collections';
import { deleteContent } from '../../moments/deleteMoments';
import { getProfiles } from '../../profile/collections';
import { getWallets } from '../../sparks/collections';
import { getSplitStates } from '../../split/splitState';
import { getVerifications } from '../../verification/collections';
import { getUsers } from '../collections';

const CHAT_USER_FIELDS = ['userA', 'userB'] as const;
const CHATS_PER_TRANSACTION = 50;

/** The collections whose document id is the user id. */
const OWN_DOCUMENT_COLLECTIONS = [getProfiles, getSplitStates, getWallets, getVerifications, getModerators];

export async function deleteOwnDocuments({ database }: ServerContext, userId: string): Promise<void> {
  await Promise.all(OWN_DOCUMENT_COLLECTIONS.map((getCollection) => getCollection(database).doc(userId).delete()));
}

export async function deleteUserSubcollections({ database }: ServerContext, userId: string): Promise<void> {
  for (const collection of await getUsers(database).doc(userId).listCollections()) await deleteInBatches(collection);
}

export async function closeOpenChats(context: ServerContext, userId: string): Promise<void> {
  for (const field of CHAT_USER_FIELDS) {
    const query = getChats(context.database).where(field, '==', userId).where('state', '==', 'open');
    let chatCount;
    do {
      chatCount = await context.database.runTransaction(async (transaction) => {
        const { docs } = await transaction.get(query.limit(CHATS_PER_TRANSACTION));
        for (const { id, userA, userB } of docs.map((snapshot) => snapshot.data())) {
          closeChat(context, transaction, id, [userA, userB]);
        }
        return docs.length;
      });
    } while (chatCount === CHATS_PER_TRANSACTION);
  }
}

export async function purgeUserChats(context: ServerContext, userId: string): Promise<void> {
  for (const field of CHAT_USER_FIELDS)
    await purgeChats(context, getChats(context.database).where(field, '==', userId));
}

export async function deleteReceivedReplies({ database }: ServerContext, userId: string): Promise<void> {
  await deleteContent(getReplies(database).where('recipientId', '==', userId), 'momentReply');
}

export async function deleteAuthUser(_context: ServerContext, userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
