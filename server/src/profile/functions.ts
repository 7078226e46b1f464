import { MINUTE_MS } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import type { FunctionDefinition } from '../core/functionDefinition';
import type { RateLimit } from '../core/rateLimit';
import { getProfileCards } from './getProfileCards';
import { checkProfileText, saveProfile } from './saveProfile';
import { updatePaidSettings } from './updatePaidSettings';

const PROFILE_EDIT_RATE_LIMIT: RateLimit = { name: 'profileEdits', limit: 30, windowMs: MINUTE_MS };

export const profileFunctions: FunctionDefinition[] = [
  defineCallable('checkProfileText', {
    handle: checkProfileText,
    allowedStatuses: ['onboarding', 'active'],
    rateLimit: PROFILE_EDIT_RATE_LIMIT,
  }),
  defineCallable('saveProfile', {
    handle: saveProfile,
    allowedStatuses: ['onboarding', 'active'],
    rateLimit: PROFILE_EDIT_RATE_LIMIT,
  }),
  defineCallable('updatePaidSettings', { handle: updatePaidSettings, rateLimit: PROFILE_EDIT_RATE_LIMIT }),
  defineCallable('getProfileCards', { handle: getProfileCards, callsPerMinute: 120 }),
];
