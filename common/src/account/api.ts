import * as z from 'zod';
import { countSchema, emptySchema, idSchema } from '../api/primitives';
import { timeZoneSchema } from '../time';
import { exportCursorSchema, exportSectionsSchema } from './dataExport';
import { deletionConfirmationSchema } from './deletion';

export const accountEndpoints = {
  submitBirthDate: {
    request: z.object({
      birthDate: z.string().max(10),
      timeZone: timeZoneSchema,
      /** The upper bound of the age range that the app store reports, if it reports one. */
      storeMaximumAge: countSchema.optional(),
    }),
    response: z.object({ isEligible: z.boolean() }),
  },
  /** A retry is rejected with accountDeleted, which a client treats as success. */
  deleteAccount: {
    request: z.object({ confirmation: deletionConfirmationSchema }),
    response: emptySchema,
  },
  exportAccountData: {
    request: z.object({ cursor: exportCursorSchema.nullable() }),
    response: z.object({ sections: exportSectionsSchema, nextCursor: exportCursorSchema.nullable() }),
  },
  exportMediaFile: {
    request: z.object({ mediaId: idSchema }),
    /** Null when the media has expired, was hidden by a moderator, or is not the caller's image or voice message. */
    response: z.object({ base64: z.string().nullable() }),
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
