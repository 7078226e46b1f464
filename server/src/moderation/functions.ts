import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { blockUser } from './blockUser';
import { purgeLapsedUnmatches } from './hiddenUsers';
import { reinstateUser, suspendUser } from './moderator/accountActions';
import { dismissReview, hideContent, restoreContent } from './moderator/contentActions';
import { defineModeratorCallable } from './moderator/defineModeratorCallable';
import { getEvidenceUrl, getModeratedUsers, listSuspendedUsers } from './moderator/lookups';
import { createReport } from './reports/createReport';
import { listEndedConversations } from './reports/listEndedConversations';
import { purgeExpiredEvidence } from './reports/purgeEvidence';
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
  defineModeratorCallable('getModeratedUsers', getModeratedUsers),
  defineModeratorCallable('listSuspendedUsers', listSuspendedUsers),
  defineModeratorCallable('getEvidenceUrl', getEvidenceUrl),
  defineJob('purgeExpiredEvidence', { intervalMinutes: 60, run: purgeExpiredEvidence }),
  defineJob('purgeLapsedUnmatches', { intervalMinutes: 60, run: purgeLapsedUnmatches }),
];
