import { HOUR_MS } from '@nearlight/common';
import { defineCallable, definePublicCallable } from '../../core/callable';
import { defineJob, type FunctionDefinition } from '../../core/functionDefinition';
import { purgePasskeyChallenges } from './challenges';
import { deletePasskey, listPasskeys } from './managePasskeys';
import { finishPasskeyRegistration, startPasskeyRegistration } from './registerPasskey';
import { finishPasskeySignIn, startPasskeySignIn } from './signInWithPasskey';

export const passkeyFunctions: FunctionDefinition[] = [
  defineCallable('startPasskeyRegistration', {
    handle: startPasskeyRegistration,
    rateLimit: { name: 'passkeyRegistrations', limit: 30, windowMs: HOUR_MS },
  }),
  defineCallable('finishPasskeyRegistration', { handle: finishPasskeyRegistration }),
  definePublicCallable('startPasskeySignIn', {
    handle: startPasskeySignIn,
    rateLimit: { name: 'passkeySignInsPerIpAddress', limit: 100, windowMs: HOUR_MS },
  }),
  definePublicCallable('finishPasskeySignIn', { handle: finishPasskeySignIn }),
  defineCallable('listPasskeys', { handle: listPasskeys }),
  defineCallable('deletePasskey', { handle: deletePasskey }),
  defineJob('purgePasskeyChallenges', { intervalMinutes: 60, run: purgePasskeyChallenges }),
];
