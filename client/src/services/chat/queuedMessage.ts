import { countSchema, idSchema, planResponseSchema, timestampSchema } from '@nearlight/common';
import * as z from 'zod';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { recordingSchema } from '../../stores/chat/draftStore';

const addressSchema = z.object({ chatId: idSchema, recipientId: idSchema });
const quotingSchema = addressSchema.extend({ quotedMessageId: idSchema.nullable().default(null) });

/** `fileName` is in unsentFiles. `mediaKey` is set once the upload has finished. */
const uploadSchema = quotingSchema.extend({ fileName: z.string(), mediaKey: z.string().nullable() });

export const queuedMessageSchema = z.discriminatedUnion('kind', [
  quotingSchema.extend({ kind: z.literal('text'), body: z.string() }),
  uploadSchema.extend({ kind: z.literal('image'), width: countSchema, height: countSchema }),
  uploadSchema.extend({ kind: z.literal('voice'), ...recordingSchema.shape }),
  addressSchema.extend({ kind: z.literal('plan'), place: z.string(), startsAt: timestampSchema }),
  addressSchema.extend({ kind: z.literal('planResponse'), planMessageId: idSchema, response: planResponseSchema }),
]);

export type ChatAddress = z.infer<typeof addressSchema>;

export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

export type QueuedUpload = Extract<QueuedMessage, { fileName: string }>;

export type MessageEntry = OutboxEntry<QueuedMessage>;

export function isUpload(payload: QueuedMessage): payload is QueuedUpload {
  return 'fileName' in payload;
}
