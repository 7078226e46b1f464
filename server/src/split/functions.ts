import type { FunctionDefinition } from '../core/functionDefinition';

export const splitFunctions: FunctionDefinition[] = [];
