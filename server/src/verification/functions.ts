import { HOUR_MS } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { failStuckChecks } from './failStuckChecks';
import { startVerification } from './startVerification';
import { submitVerification } from './submitVerification';

export const verificationFunctions: FunctionDefinition[] = [
  defineCallable('startVerification', {
    handle: startVerification,
    // Bounds interrupted checks, which the daily retries do not count.
    rateLimit: { name: 'startVerification', limit: 30, windowMs: HOUR_MS },
  }),
  defineCallable('submitVerification', { handle: submitVerification }),
  defineJob('failStuckVerifications', { intervalMinutes: 2, run: failStuckChecks }),
];
