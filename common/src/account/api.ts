import { z } from 'zod';
import { emptySchema } from '../api/primitives';
import { timeZoneSchema } from '../time';
import { exportCursorSchema, exportSectionsSchema } from './dataExport';
import { deletionConfirmationSchema } from './deletion';

export const accountEndpoints = {
  submitBirthDate: {
    request: z.object({ birthDate: z.string().max(10), timeZone: timeZoneSchema }),
    response: z.object({ isEligible: z.boolean() }),
  },
  /** A retry is refused with accountDeleted, which a client treats as success. */
  deleteAccount: {
    request: z.object({ confirmation: deletionConfirmationSchema }),
    response: emptySchema,
  },
  exportAccountData: {
    request: z.object({ cursor: exportCursorSchema.nullable() }),
    response: z.object({ sections: exportSectionsSchema, nextCursor: exportCursorSchema.nullable() }),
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
