import { defineCallable } from '../core/callable';
import type { FunctionDefinition } from '../core/functionDefinition';
import { getSplitPairs } from './getSplitPairs';
import { listSplitUnlocks } from './listSplitUnlocks';
import { recordSplitPick } from './recordSplitPick';

export const splitFunctions: FunctionDefinition[] = [
  defineCallable('getSplitPairs', { handle: getSplitPairs }),
  defineCallable('recordSplitPick', { handle: recordSplitPick }),
  defineCallable('listSplitUnlocks', { handle: listSplitUnlocks }),
];
