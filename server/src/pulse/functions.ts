import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { purgePulseData } from './purgePulseData';
import { PULSE_PAGE_RATE_LIMIT } from './rateLimits';
import { getPulsePage, refreshPulse } from './refreshPulse';
import { sendHeartbeat } from './sendHeartbeat';

export const pulseFunctions: FunctionDefinition[] = [
  defineCallable('sendHeartbeat', { handle: sendHeartbeat }),
  defineCallable('refreshPulse', { handle: refreshPulse }),
  defineCallable('getPulsePage', { handle: getPulsePage, rateLimit: PULSE_PAGE_RATE_LIMIT }),
  defineJob('purgePulseData', { intervalMinutes: 15, run: purgePulseData }),
];
