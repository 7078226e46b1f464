import * as z from 'zod';
import { DAY_MS } from '../time';

export const DELETION_CONFIRMATION = 'DELETE';

/** Accepts the word in any case, and with the space that a keyboard's suggestion appends. */
export const deletionConfirmationSchema = z
  .string()
  .max(32)
  .transform((text) => text.normalize('NFKC').trim().toUpperCase())
  .pipe(z.literal(DELETION_CONFIRMATION));

/** How long an ended chat can be reported, and therefore how long a deleted account's chats and address hash remain. */
export const REPORTING_PERIOD_MS = 28 * DAY_MS;
