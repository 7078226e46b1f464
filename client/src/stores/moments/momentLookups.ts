import { momentPreviewSchema, receivedReplySchema, type ReplyKey } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createMomentLookup } from './createMomentLookup';

export const previewLookup = createMomentLookup({
  name: 'momentPreviews',
  valueSchema: momentPreviewSchema,
  getKey: (moment) => moment.id,
  getAuthorId: (moment) => moment.authorId,
  fetchValues: async (momentIds) => (await callApi('getMomentPreviews', { momentIds })).moments,
});

export function formatReplyKey({ momentId, senderId }: ReplyKey): string {
  return `${momentId}/${senderId}`;
}

function parseReplyKey(key: string): ReplyKey {
  const [momentId = '', senderId = ''] = key.split('/');
  return { momentId, senderId };
}

export const replyLookup = createMomentLookup({
  name: 'momentReplies',
  valueSchema: receivedReplySchema,
  getKey: ({ momentId, sender }) => formatReplyKey({ momentId, senderId: sender.userId }),
  getAuthorId: (reply) => reply.sender.userId,
  fetchValues: async (keys) => (await callApi('getMomentReplies', { keys: keys.map(parseReplyKey) })).replies,
});
