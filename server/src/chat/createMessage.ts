import type { Message } from '@nearlight/common';

const NULL_FIELDS = {
  body: null,
  mediaKey: null,
  mediaDetails: null,
  mediaExpiresAt: null,
  plan: null,
  quotedMessageId: null,
  momentId: null,
  likedById: null,
  readAt: null,
} satisfies Partial<Message>;

type NullableField = keyof typeof NULL_FIELDS;

/** The fields that depend on the message's kind. */
export type MessageContent = Pick<Message, 'kind' | 'moderationState'> & Partial<Pick<Message, NullableField>>;

/** Sets every nullable field that `fields` omits to null. */
export function createMessage(fields: Omit<Message, NullableField> & MessageContent): Message {
  return { ...NULL_FIELDS, ...fields };
}
