import type { FunctionDefinition } from '../core/functionDefinition';

export const verificationFunctions: FunctionDefinition[] = [];
