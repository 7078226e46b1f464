import type { Area } from './area';

export type ModerationRoutes = Record<never, never>;

export const moderationArea: Area = {};
