import { sparkOpeningSchema, type OpeningKey } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createMomentLookup } from '../moments/createMomentLookup';

export function formatOpeningKey({ userId, momentId }: OpeningKey): string {
  return `${userId}/${momentId ?? ''}`;
}

function parseOpeningKey(key: string): OpeningKey {
  const [userId = '', momentId] = key.split('/');
  return { userId, momentId: momentId || null };
}

export const openingLookup = createMomentLookup({
  name: 'sparkOpenings',
  valueSchema: sparkOpeningSchema,
  getKey: ({ key }) => formatOpeningKey(key),
  getAuthorId: ({ key }) => key.userId,
  fetchValues: async (keys) => (await callApi('getSparkOpenings', { keys: keys.map(parseOpeningKey) })).openings,
});
