import { startLocationTracking } from '../services/location/locationTracking';
import type { Area } from './area';

export type PulseRoutes = Record<never, never>;

export const pulseArea: Area = { startListeners: startLocationTracking };
