import type { FunctionDefinition } from '../core/functionDefinition';

export const notificationsFunctions: FunctionDefinition[] = [];
