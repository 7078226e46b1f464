import type { Area } from './area';

export type BillingRoutes = Record<never, never>;

export const billingArea: Area = {};
