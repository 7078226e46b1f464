import type { Area } from './area';

export type MomentsRoutes = Record<never, never>;

export const momentsArea: Area = {};
