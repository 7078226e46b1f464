import type { Area } from './area';

export type SparksRoutes = { Sparks: undefined };

export const sparksArea: Area = {};
