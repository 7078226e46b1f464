import type { Area } from './area';

export type PulseRoutes = Record<never, never>;

export const pulseArea: Area = {};
