import type { EvidenceEntry, Message } from '@nearlight/common';
import { getMessages } from '../../chat/collections';
import { createLastMessage } from '../../chat/writeMessage';
import type { ServerContext } from '../../core/context';

async function readQuote({ database }: ServerContext, message: Message): Promise<EvidenceEntry['quote']> {
  if (message.quotedMessageId === null) return null;
  const quotedMessage = (await getMessages(database, message.chatId).doc(message.quotedMessageId).get()).data();
  if (quotedMessage === undefined) return null;
  const { kind, preview } = createLastMessage(quotedMessage);
  return { kind, preview };
}

/** Copies `messages` with their plans, quotes and likes. The entries still name the original media. */
export function createMessageEntries(
  context: ServerContext,
  messages: Message[],
  authorId: string,
): Promise<EvidenceEntry[]> {
  return Promise.all(
    messages.map(async (message) => ({
      kind: message.kind,
      text: message.body,
      mediaKey: message.mediaKey,
      plan: message.plan,
      quote: await readQuote(context, message),
      isLiked: message.likedById !== null,
      isByAuthor: message.senderId === authorId,
      createdAt: message.createdAt,
    })),
  );
}
