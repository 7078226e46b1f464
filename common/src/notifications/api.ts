import * as z from 'zod';
import { emptySchema, idSchema } from '../api/primitives';
import { devicePushTokenSchema } from './push';

export const notificationsEndpoints = {
  /** registrationId is a random id that the device creates for each session and keeps secret. */
  registerPushToken: {
    request: devicePushTokenSchema.extend({ registrationId: idSchema }),
    response: emptySchema,
  },
  /** Needs no session, so that a device that signed out offline can call it later. */
  unregisterPushToken: {
    request: z.object({ registrationId: idSchema }),
    response: emptySchema,
  },
};
