import type { Area } from './area';

export type VerificationRoutes = { Verification: undefined };

export const verificationArea: Area = {};
