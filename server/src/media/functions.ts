import { HOUR_MS } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import { defineFunction, defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { deleteMedia, purgeExpiredMedia } from './deleteMedia';
import { createDownloadFunction } from './downloadMedia';
import { getMediaUrl } from './getMediaUrl';
import { markImageViewed } from './markImageViewed';
import { uploadMedia } from './uploadMedia';

export const mediaFunctions: FunctionDefinition[] = [
  defineCallable('uploadMedia', {
    handle: uploadMedia,
    rateLimit: { name: 'uploads', limit: 120, windowMs: HOUR_MS },
    runtimeOptions: { memory: '1GiB', concurrency: 8 },
  }),
  defineCallable('getMediaUrl', { handle: getMediaUrl }),
  defineCallable('markImageViewed', { handle: markImageViewed }),
  defineCallable('deleteMedia', { handle: deleteMedia }),
  defineFunction('downloadMedia', createDownloadFunction),
  defineJob('purgeExpiredMedia', { intervalMinutes: 3, run: purgeExpiredMedia }),
];
