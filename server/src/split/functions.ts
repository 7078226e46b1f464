import { MINUTE_MS } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import type { FunctionDefinition } from '../core/functionDefinition';
import type { RateLimit } from '../core/rateLimit';
import { getSplitPairs } from './getSplitPairs';
import { listSplitUnlocks } from './listSplitUnlocks';
import { recordSplitPick } from './recordSplitPick';

/** Two pairs a second. It bounds picks too, since each needs a served pair. */
const SPLIT_BATCH_RATE_LIMIT: RateLimit = { name: 'splitBatches', limit: 30, windowMs: MINUTE_MS };

export const splitFunctions: FunctionDefinition[] = [
  defineCallable('getSplitPairs', { handle: getSplitPairs, rateLimit: SPLIT_BATCH_RATE_LIMIT }),
  defineCallable('recordSplitPick', { handle: recordSplitPick }),
  defineCallable('listSplitUnlocks', { handle: listSplitUnlocks }),
];
