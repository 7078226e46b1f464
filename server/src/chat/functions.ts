import type { FunctionDefinition } from '../core/functionDefinition';

export const chatFunctions: FunctionDefinition[] = [];
