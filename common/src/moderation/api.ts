import * as z from 'zod';
import { emptySchema, idSchema } from '../api/primitives';
import { moderatorEndpoints } from './moderatorApi';
import { reportEndpoints } from './reportApi';

export const moderationEndpoints = {
  ...reportEndpoints,
  ...moderatorEndpoints,
  blockUser: { request: z.object({ userId: idSchema }), response: emptySchema },
  unblockUser: { request: z.object({ userId: idSchema }), response: emptySchema },
  unmatchUser: { request: z.object({ chatId: idSchema }), response: emptySchema },
};

export const moderationErrorReasons = ['reportTargetUnavailable', 'alreadyResolved', 'blockLimitReached'] as const;
