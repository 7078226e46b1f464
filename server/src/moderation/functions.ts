import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { blockUser } from './blockUser';
import { purgeExpiredUnmatches } from './hiddenUsers';
import { reinstateUser, suspendUser } from './moderator/accountActions';
import { dismissReview, hideContent, restoreContent } from './moderator/contentActions';
import { defineModeratorCallable } from './moderator/defineModeratorCallable';
import { liftHold, placeHold } from './moderator/holdActions';
import { getEvidenceUrl, getModeratedUsers, listSuspendedUsers } from './moderator/lookups';
import { createReport } from './reports/createReport';
import { copyContentForHolds } from './reports/heldContent';
import { listEndedConversations } from './reports/listEndedConversations';
import { migrateReporters } from './reports/migrateReporters';
import { purgeExpiredEvidence } from './reports/purgeEvidence';
import { sendQueueAlerts } from './sendQueueAlerts';
import { unblockUser } from './unblockUser';
import { unmatchUser } from './unmatchUser';

export const moderationFunctions: FunctionDefinition[] = [
  defineCallable('blockUser', { handle: blockUser }),
  defineCallable('unblockUser', { handle: unblockUser }),
  defineCallable('unmatchUser', { handle: unmatchUser }),
  defineCallable('createReport', { handle: createReport }),
  defineCallable('listEndedConversations', { handle: listEndedConversations }),
  defineModeratorCallable('dismissReview', dismissReview),
  defineModeratorCallable('hideContent', hideContent),
  defineModeratorCallable('restoreContent', restoreContent),
  defineModeratorCallable('suspendUser', suspendUser),
  defineModeratorCallable('reinstateUser', reinstateUser),
  defineModeratorCallable('placeHold', placeHold),
  defineModeratorCallable('liftHold', liftHold),
  defineModeratorCallable('getModeratedUsers', getModeratedUsers),
  defineModeratorCallable('listSuspendedUsers', listSuspendedUsers),
  defineModeratorCallable('getEvidenceUrl', getEvidenceUrl),
  defineJob('migrateReporters', { intervalMinutes: 5, run: migrateReporters }),
  defineJob('sendQueueAlerts', { intervalMinutes: 10, run: sendQueueAlerts }),
  defineJob('copyContentForHolds', { intervalMinutes: 10, run: copyContentForHolds }),
  defineJob('purgeExpiredEvidence', { intervalMinutes: 60, run: purgeExpiredEvidence }),
  defineJob('purgeExpiredUnmatches', { intervalMinutes: 60, run: purgeExpiredUnmatches }),
];
