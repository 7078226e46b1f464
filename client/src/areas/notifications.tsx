import type { Area } from './area';

export type NotificationsRoutes = { Notifications: undefined };

export const notificationsArea: Area = {};
