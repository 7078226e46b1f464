import type { FunctionDefinition } from '../core/functionDefinition';

export const billingFunctions: FunctionDefinition[] = [];
