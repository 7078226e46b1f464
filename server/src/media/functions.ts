import type { FunctionDefinition } from '../core/functionDefinition';

export const mediaFunctions: FunctionDefinition[] = [];
