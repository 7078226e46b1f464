import { defineJob, type FunctionDefinition } from './functionDefinition';
import { purgeRateLimits } from './rateLimit';

export const coreFunctions: FunctionDefinition[] = [
  defineJob('purgeRateLimits', { intervalMinutes: 60, run: purgeRateLimits }),
];
