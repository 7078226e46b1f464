import { HOUR_MS, type AccountStatus } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { continueAccountDeletions, deleteAccount } from './deletion/deleteAccount';
import { exportAccountData } from './exportAccountData';
import { exportMediaFile } from './exportMediaFile';
import { submitBirthDate } from './submitBirthDate';
import { updateTimeZone } from './updateTimeZone';

const UNDELETED_STATUSES: AccountStatus[] = ['onboarding', 'active', 'ineligible', 'suspended'];

export const accountFunctions: FunctionDefinition[] = [
  defineCallable('submitBirthDate', { handle: submitBirthDate, allowedStatuses: ['onboarding', 'ineligible'] }),
  defineCallable('updateTimeZone', { handle: updateTimeZone }),
  defineCallable('deleteAccount', { handle: deleteAccount, allowedStatuses: UNDELETED_STATUSES }),
  defineCallable('exportAccountData', {
    handle: exportAccountData,
    allowedStatuses: UNDELETED_STATUSES,
    rateLimit: { name: 'exportPages', limit: 600, windowMs: HOUR_MS },
  }),
  defineCallable('exportMediaFile', { handle: exportMediaFile, allowedStatuses: UNDELETED_STATUSES }),
  defineJob('continueAccountDeletions', { intervalMinutes: 10, run: continueAccountDeletions }),
];
