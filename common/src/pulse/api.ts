import * as z from 'zod';
import { emptySchema, idSchema } from '../api/primitives';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { cellIdSchema } from './grid';
import { pulseFeedSchema, pulsePageSchema } from './pulseFeed';
import { pulseFiltersSchema } from './pulseFilters';

export const CELL_CHANGES_PER_HOUR = 30;

/** A client whose cell changes are this far apart stays below CELL_CHANGES_PER_HOUR, with room for restarts. */
export const MIN_CELL_CHANGE_INTERVAL_MS = HOUR_MS / (CELL_CHANGES_PER_HOUR - 6);

export const DISMISSAL_DURATION_MS = 30 * DAY_MS;
export const MAX_DISCOVERABLE_CHECK_COUNT = 100;

export const pulseEndpoints = {
  /** Keeps the caller online. A null cell, sent without location access, takes the caller out of discovery. */
  sendHeartbeat: {
    request: z.object({ cell: cellIdSchema.nullable() }),
    response: emptySchema,
  },
  /** Sent at sign-out: the caller leaves discovery and is no longer online. */
  endPresence: { request: emptySchema, response: emptySchema },
  /** Records the caller's presence, and writes the first page to the caller's feed. */
  refreshPulse: {
    request: z.object({ cell: cellIdSchema, filters: pulseFiltersSchema.prefault({}) }),
    response: pulseFeedSchema,
  },
  /** Continues the caller's latest search from the nextCursor of its feed or of a later page. */
  getPulsePage: {
    request: z.object({ cursor: z.string().max(1000) }),
    response: pulsePageSchema,
  },
  /**
   * Returns those of userIds that the caller's latest search or served Split pairs contain, and that Pulse and Split
   * may still show. Any other id is omitted, whatever its user's state.
   */
  checkDiscoverable: {
    request: z.object({ userIds: z.array(idSchema).min(1).max(MAX_DISCOVERABLE_CHECK_COUNT) }),
    response: z.object({ userIds: z.array(idSchema) }),
  },
  /** Removes a user from the caller's Pulse, Split and nearby alerts for DISMISSAL_DURATION_MS. */
  dismissUser: { request: z.object({ userId: idSchema }), response: emptySchema },
  /** The user returns with the next search. */
  undoDismissal: { request: z.object({ userId: idSchema }), response: emptySchema },
  /** Undoes every dismissal, including those made by declining a Spark. */
  clearDismissals: { request: emptySchema, response: emptySchema },
};

export const pulseErrorReasons = ['pulseCursorExpired'] as const;
