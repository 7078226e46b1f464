import { defineCallable } from '../core/callable';
import type { FunctionDefinition } from '../core/functionDefinition';
import { blockUser } from './blockUser';

export const moderationFunctions: FunctionDefinition[] = [defineCallable('blockUser', { handle: blockUser })];
