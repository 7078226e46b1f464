import type { Area } from './area';

export type AccountRoutes = { Settings: undefined };

export const accountArea: Area = {};
