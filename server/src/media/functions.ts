import { HOUR_MS } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import { defineJob, defineRoute, type FunctionDefinition } from '../core/functionDefinition';
import { deleteMedia, purgeExpiredMedia } from './deleteMedia';
import { downloadMedia } from './downloadMedia';
import { getMediaUrl } from './getMediaUrl';
import { markImageViewed } from './markImageViewed';
import { uploadMedia } from './uploadMedia';

export const mediaFunctions: FunctionDefinition[] = [
  defineCallable('uploadMedia', {
    handle: uploadMedia,
    rateLimit: { name: 'uploads', limit: 120, windowMs: HOUR_MS },
  }),
  defineCallable('getMediaUrl', { handle: getMediaUrl }),
  defineCallable('markImageViewed', { handle: markImageViewed }),
  defineCallable('deleteMedia', { handle: deleteMedia }),
  defineRoute('downloadMedia', downloadMedia),
  defineJob('purgeExpiredMedia', { intervalMinutes: 3, run: purgeExpiredMedia }),
];
