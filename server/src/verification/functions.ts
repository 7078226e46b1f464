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
  defineCallable('submitVerification', {
    handle: submitVerification,
    // The face model keeps state between the steps of one detection, so an instance runs one check at a time.
    runtimeOptions: { memory: '1GiB', timeoutSeconds: 60, concurrency: 1 },
  }),
  defineJob('failStuckVerifications', { intervalMinutes: 2, run: failStuckChecks }),
];
