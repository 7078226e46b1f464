import * as z from 'zod';
import { countSchema, emptySchema, idSchema } from '../api/primitives';
import { mediaKeySchema } from '../media/media';
import { createTextSchema } from '../text';
import { messageSchema, waveformSchema } from './message';

export const chatEndpoints = {
  sendMessage: {
    request: z.discriminatedUnion('kind', [
      z.object({ chatId: idSchema, kind: z.literal('text'), body: createTextSchema('message') }),
      z.object({ chatId: idSchema, kind: z.literal('image'), mediaKey: mediaKeySchema }),
      z.object({ chatId: idSchema, kind: z.literal('voice'), mediaKey: mediaKeySchema, waveform: waveformSchema }),
    ]),
    response: z.object({ message: messageSchema }),
  },
  /** `sequence` is that of the newest message that the caller has had on screen. */
  markChatRead: { request: z.object({ chatId: idSchema, sequence: countSchema }), response: emptySchema },
};

export const chatErrorReasons = ['imagesLocked'] as const;
