import type { Area } from './area';

export type SplitRoutes = Record<never, never>;

export const splitArea: Area = {};
