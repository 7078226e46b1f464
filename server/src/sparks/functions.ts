import type { FunctionDefinition } from '../core/functionDefinition';

export const sparksFunctions: FunctionDefinition[] = [];
