import * as z from 'zod';
import { emptySchema } from '../api/primitives';
import { cellIdSchema } from './grid';
import { pulseFeedSchema, pulsePageSchema } from './pulseFeed';
import { pulseFiltersSchema } from './pulseFilters';

export const pulseEndpoints = {
  /** Keeps the caller online. A null cell, sent without location access, takes the caller out of discovery. */
  sendHeartbeat: {
    request: z.object({ cell: cellIdSchema.nullable() }),
    response: emptySchema,
  },
  /** Records the caller's presence, and writes the first page to the caller's feed. */
  refreshPulse: {
    request: z.object({ cell: cellIdSchema, filters: pulseFiltersSchema.prefault({}) }),
    response: pulseFeedSchema,
  },
  /** Continues a search from the nextCursor of its feed or of a later page. */
  getPulsePage: {
    request: z.object({ cursor: z.string().max(1000) }),
    response: pulsePageSchema,
  },
};

export const pulseErrorReasons = ['pulseCursorExpired'] as const;
