import { z } from 'zod';
import { emptySchema, idSchema } from '../api/primitives';

export const moderationEndpoints = {
  blockUser: { request: z.object({ userId: idSchema }), response: emptySchema },
};

export const moderationErrorReasons = [] as const;
