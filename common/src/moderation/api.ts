import { z } from 'zod';
import { emptySchema, idSchema } from '../api/primitives';
import { moderatorEndpoints, reportEndpoints } from './reportApi';

export const moderationEndpoints = {
  ...reportEndpoints,
  ...moderatorEndpoints,
  blockUser: { request: z.object({ userId: idSchema }), response: emptySchema },
};

export const moderationErrorReasons = ['reportTargetUnavailable', 'alreadyResolved'] as const;
