import { defineCallable } from '../core/callable';
import type { FunctionDefinition } from '../core/functionDefinition';
import { blockUser } from './blockUser';
import { unblockUser } from './unblockUser';
import { unmatchUser } from './unmatchUser';

export const moderationFunctions: FunctionDefinition[] = [
  defineCallable('blockUser', { handle: blockUser }),
  defineCallable('unblockUser', { handle: unblockUser }),
  defineCallable('unmatchUser', { handle: unmatchUser }),
];
