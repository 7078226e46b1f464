import { HOUR_MS } from '@nearlight/common';
import { definePublicCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { passkeyFunctions } from './passkeys/functions';
import { requestSignInCode } from './requestSignInCode';
import { purgeEmailRestrictions } from './restrictions';
import { purgeSignInCodes } from './signInCode';
import { verifySignInCode } from './verifySignInCode';

export const authFunctions: FunctionDefinition[] = [
  definePublicCallable('requestSignInCode', {
    handle: requestSignInCode,
    rateLimit: { name: 'codesPerIpAddress', limit: 100, windowMs: HOUR_MS },
  }),
  definePublicCallable('verifySignInCode', { handle: verifySignInCode }),
  defineJob('purgeSignInCodes', { intervalMinutes: 60, run: purgeSignInCodes }),
  defineJob('purgeEmailRestrictions', { intervalMinutes: 60, run: purgeEmailRestrictions }),
  ...passkeyFunctions,
];
