import { DAY_MS } from '@nearlight/common';

/** How long evidence outlives its report's resolution, and how long hidden content can be restored. */
export const EVIDENCE_RETENTION_MS = 30 * DAY_MS;
