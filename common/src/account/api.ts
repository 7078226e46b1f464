import { z } from 'zod';
import { emptySchema } from '../api/primitives';
import { timeZoneSchema } from '../time';

export const accountEndpoints = {
  submitBirthDate: {
    request: z.object({ birthDate: z.string().max(10), timeZone: timeZoneSchema }),
    response: z.object({ isEligible: z.boolean() }),
  },
  updateTimeZone: {
    request: z.object({ timeZone: timeZoneSchema }),
    response: emptySchema,
  },
};

export const accountErrorReasons = [
  'birthDateInvalid',
  'birthDateInFuture',
  'birthDateTooEarly',
  'birthDateAlreadySet',
  'birthDateRequired',
] as const;
