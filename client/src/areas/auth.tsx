import type { Area } from './area';

export type AuthRoutes = Record<never, never>;

export const authArea: Area = {};
