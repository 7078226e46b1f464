import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { checkDiscoverable } from './checkDiscoverable';
import { clearDismissals, dismissUser, undoDismissal } from './dismissUser';
import { migrateDeclines } from './migrateDeclines';
import { migratePresences } from './migratePresences';
import { getPulsePage } from './paging';
import { purgePulseData } from './purgePulseData';
import { refreshPulse } from './refreshPulse';
import { endPresence, sendHeartbeat } from './sendHeartbeat';

export const pulseFunctions: FunctionDefinition[] = [
  defineCallable('sendHeartbeat', { handle: sendHeartbeat }),
  defineCallable('refreshPulse', { handle: refreshPulse }),
  defineCallable('getPulsePage', { handle: getPulsePage }),
  defineCallable('endPresence', { handle: endPresence }),
  defineCallable('checkDiscoverable', { handle: checkDiscoverable, callsPerMinute: 60 }),
  defineCallable('dismissUser', { handle: dismissUser }),
  defineCallable('undoDismissal', { handle: undoDismissal }),
  defineCallable('clearDismissals', { handle: clearDismissals }),
  defineJob('migrateDeclines', { intervalMinutes: 15, run: migrateDeclines }),
  defineJob('migratePresences', { intervalMinutes: 15, run: migratePresences }),
  defineJob('purgePulseData', { intervalMinutes: 15, run: purgePulseData }),
];
