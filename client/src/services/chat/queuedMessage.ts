import { countSchema, idSchema } from '@nearlight/common';
import * as z from 'zod';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { recordingSchema } from '../../stores/chat/draftStore';

const addressSchema = z.object({ chatId: idSchema, recipientId: idSchema });

/** `fileName` is in unsentFiles. `mediaKey` is set once the upload has finished. */
const uploadSchema = addressSchema.extend({ fileName: z.string(), mediaKey: z.string().nullable() });

export const queuedMessageSchema = z.discriminatedUnion('kind', [
  addressSchema.extend({ kind: z.literal('text'), body: z.string() }),
  uploadSchema.extend({ kind: z.literal('image'), width: countSchema, height: countSchema }),
  uploadSchema.extend({ kind: z.literal('voice'), ...recordingSchema.shape }),
]);

export type ChatAddress = z.infer<typeof addressSchema>;

export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

export type MessageEntry = OutboxEntry<QueuedMessage>;
