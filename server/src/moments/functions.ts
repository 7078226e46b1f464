import { MINUTE_MS } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { createMoment } from './createMoment';
import { deleteMoment, purgeMoments } from './deleteMoments';
import { getMomentPreviews } from './getMomentPreviews';
import { listMoments, listPulseMoments, listUserMoments } from './listMoments';
import { listOwnMoments } from './listOwnMoments';
import { getMomentReplies, listMomentReplies } from './receivedReplies';
import { replyToMoment } from './replyToMoment';

export const momentsFunctions: FunctionDefinition[] = [
  defineCallable('createMoment', { handle: createMoment }),
  defineCallable('deleteMoment', { handle: deleteMoment }),
  defineCallable('listMoments', {
    handle: listMoments,
    rateLimit: { name: 'listMoments', limit: 60, windowMs: MINUTE_MS },
  }),
  defineCallable('listPulseMoments', { handle: listPulseMoments, callsPerMinute: 60 }),
  defineCallable('listUserMoments', { handle: listUserMoments, callsPerMinute: 60 }),
  defineCallable('listOwnMoments', {
    handle: listOwnMoments,
    rateLimit: { name: 'listOwnMoments', limit: 60, windowMs: MINUTE_MS },
  }),
  defineCallable('getMomentPreviews', { handle: getMomentPreviews }),
  defineCallable('replyToMoment', { handle: replyToMoment }),
  defineCallable('listMomentReplies', { handle: listMomentReplies }),
  defineCallable('getMomentReplies', { handle: getMomentReplies }),
  defineJob('purgeMoments', { intervalMinutes: 60, run: purgeMoments }),
];
