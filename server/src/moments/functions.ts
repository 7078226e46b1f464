import type { FunctionDefinition } from '../core/functionDefinition';

export const momentsFunctions: FunctionDefinition[] = [];
