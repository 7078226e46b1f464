import type { Area } from './area';

export type ProfileRoutes = Record<never, never>;

export const profileArea: Area = {};
