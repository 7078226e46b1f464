import type { Spark } from '@nearlight/common';
import type { Tone } from '../shared';

export const SPARK_STATE_TONES: Record<Spark['state'], Tone> = {
  pending: 'primary',
  accepted: 'info',
  declined: 'neutral',
  expired: 'neutral',
  cancelled: 'neutral',
};
