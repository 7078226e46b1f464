import type { FunctionDefinition } from '../core/functionDefinition';

export const pulseFunctions: FunctionDefinition[] = [];
