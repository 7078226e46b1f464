import { defineCallable } from '../core/callable';
import type { FunctionDefinition } from '../core/functionDefinition';
import { submitBirthDate } from './submitBirthDate';
import { updateTimeZone } from './updateTimeZone';

export const accountFunctions: FunctionDefinition[] = [
  defineCallable('submitBirthDate', { handle: submitBirthDate, allowedStatuses: ['onboarding', 'ineligible'] }),
  defineCallable('updateTimeZone', { handle: updateTimeZone }),
];
