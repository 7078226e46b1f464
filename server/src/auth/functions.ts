import { definePublicCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { passkeyFunctions } from './passkeys/functions';
import { requestSignInCode } from './requestSignInCode';
import { purgeEmailRestrictions } from './restrictions';
import { purgeSignInCodes } from './signInCode';
import { IP_REQUEST_LIMIT, IP_VERIFICATION_LIMIT } from './signInLimits';
import { verifySignInCode } from './verifySignInCode';

export const authFunctions: FunctionDefinition[] = [
  definePublicCallable('requestSignInCode', { handle: requestSignInCode, rateLimit: IP_REQUEST_LIMIT }),
  definePublicCallable('verifySignInCode', { handle: verifySignInCode, rateLimit: IP_VERIFICATION_LIMIT }),
  defineJob('purgeSignInCodes', { intervalMinutes: 60, run: purgeSignInCodes }),
  defineJob('purgeEmailRestrictions', { intervalMinutes: 60, run: purgeEmailRestrictions }),
  ...passkeyFunctions,
];
