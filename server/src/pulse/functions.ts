import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { checkDiscoverable } from './checkDiscoverable';
import { clearDismissals, dismissUser, undoDismissal } from './dismissUser';
import { purgePulseData } from './purgePulseData';
import { PULSE_PAGE_RATE_LIMIT } from './rateLimits';
import { getPulsePage, refreshPulse } from './refreshPulse';
import { endPresence, sendHeartbeat } from './sendHeartbeat';

export const pulseFunctions: FunctionDefinition[] = [
  defineCallable('sendHeartbeat', { handle: sendHeartbeat }),
  defineCallable('refreshPulse', { handle: refreshPulse }),
  defineCallable('getPulsePage', { handle: getPulsePage, rateLimit: PULSE_PAGE_RATE_LIMIT }),
  defineCallable('endPresence', { handle: endPresence }),
  defineCallable('checkDiscoverable', { handle: checkDiscoverable }),
  defineCallable('dismissUser', { handle: dismissUser }),
  defineCallable('undoDismissal', { handle: undoDismissal }),
  defineCallable('clearDismissals', { handle: clearDismissals }),
  defineJob('purgePulseData', { intervalMinutes: 15, run: purgePulseData }),
];
