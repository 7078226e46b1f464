import type { Area } from './area';

export type MediaRoutes = Record<never, never>;

export const mediaArea: Area = {};
