import * as z from 'zod';
import { countSchema, emptySchema, idSchema, timestampSchema } from '../api/primitives';
import { mediaKeySchema } from '../media/media';
import { createTextSchema } from '../text';
import { messageSchema, waveformSchema } from './message';
import { planResponseSchema } from './meetingPlan';

const chatKeySchema = z.object({ chatId: idSchema });
const quotingSchema = chatKeySchema.extend({ quotedMessageId: idSchema.nullable().default(null) });

export const chatEndpoints = {
  sendMessage: {
    request: z.discriminatedUnion('kind', [
      quotingSchema.extend({ kind: z.literal('text'), body: createTextSchema('message') }),
      quotingSchema.extend({ kind: z.literal('image'), mediaKey: mediaKeySchema }),
      quotingSchema.extend({ kind: z.literal('voice'), mediaKey: mediaKeySchema, waveform: waveformSchema }),
      chatKeySchema.extend({ kind: z.literal('plan'), place: createTextSchema('place'), startsAt: timestampSchema }),
      chatKeySchema.extend({ kind: z.literal('planResponse'), planMessageId: idSchema, response: planResponseSchema }),
    ]),
    response: z.object({ message: messageSchema }),
  },
  setMessageLiked: {
    request: chatKeySchema.extend({ messageId: idSchema, isLiked: z.boolean() }),
    response: z.object({ message: messageSchema }),
  },
  /** `sequence` is that of the newest message that the caller has had on screen. */
  markChatRead: { request: chatKeySchema.extend({ sequence: countSchema }), response: emptySchema },
};

export const chatErrorReasons = [
  'chatPaused',
  'imagesLocked',
  'messageUnavailable',
  'planTimeInvalid',
  'planChanged',
] as const;
