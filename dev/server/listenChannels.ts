import { findMissingIndex, type StructuredQuery } from '@nearlight/server/test/indexes';
import * as z from 'zod';
import { LOOPBACK_HOST, PORTS } from '../devApi';
import type { Exchange } from './faultProxy';

export type ListenExchange = Pick<Exchange, 'url' | 'requestBody' | 'responseBody'>;

interface Channel {
  /** The number of messages that the client has sent, which is the offset of the next one. */
  messageCount: number;
  targetIds: Set<number>;
  database: string;
  queries: StructuredQuery[];
}

export const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

const messageSchema = z.object({
  database: z.string(),
  addTarget: z
    .object({ targetId: z.number(), query: z.object({ structuredQuery: z.custom<StructuredQuery>() }).optional() })
    .optional(),
  removeTarget: z.number().optional(),
});

/** Replays the WebChannel requests of the Firestore SDK, and returns the state of each channel by its id. */
function readChannels(exchanges: ListenExchange[]): Map<string, Channel> {
  const channels = new Map<string, Channel>();
  for (const { url, requestBody, responseBody } of exchanges) {
    // The first request of a channel gets its id in the response.
    const channelId = /[?&]SID=([^&]+)/.exec(url)?.[1] ?? /\["c","([^"]+)"/.exec(responseBody)?.[1];
    if (!url.includes(LISTEN_PATH) || channelId === undefined) continue;

    const channel = channels.get(channelId) ?? { messageCount: 0, targetIds: new Set(), database: '', queries: [] };
    channels.set(channelId, channel);
    const form = new URLSearchParams(requestBody);
    const count = Number(form.get('count'));
    channel.messageCount = Math.max(channel.messageCount, Number(form.get('ofs')) + count);
    for (let index = 0; index < count; index += 1) {
      const { database, addTarget, removeTarget } = messageSchema.parse(
        JSON.parse(form.get(`req${index}___data__`) ?? ''),
      );
      channel.database = database;
      if (addTarget !== undefined) channel.targetIds.add(addTarget.targetId);
      if (addTarget?.query !== undefined) channel.queries.push(addTarget.query.structuredQuery);
      if (removeTarget !== undefined) channel.targetIds.delete(removeTarget);
    }
  }
  return channels;
}

async function removeTargets(channelId: string, { messageCount, targetIds, database }: Channel): Promise<void> {
  const form = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  for (const [index, removeTarget] of [...targetIds].entries()) {
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}${LISTEN_PATH}?VER=8&SID=${channelId}&RID=0&AID=0`;
  // The emulator resets connections that it has declared reusable.
  const response = await fetch(url, { method: 'POST', body: form, headers: { Connection: 'close' } });
  // The status is an error if the channel has closed, and nothing can then remove its listeners.
  await response.text();
}

/**
 * Removes the listeners that a client added in `exchanges` and left behind. The emulator keeps a listener even after
 * its channel has closed, and reruns its query at each write: after a hundred tests, a write took more than a second.
 */
export async function removeListeners(exchanges: ListenExchange[]): Promise<void> {
  for (const [channelId, channel] of readChannels(exchanges)) {
    if (channel.targetIds.size > 0) await removeTargets(channelId, channel);
  }
}

/** Returns the indexes that a client's queries in `exchanges` need, and that firestore.indexes.json lacks. */
export function findMissingIndexes(exchanges: ListenExchange[]): string[] {
  const queries = [...readChannels(exchanges).values()].flatMap((channel) => channel.queries);
  return [...new Set(queries.flatMap((query) => findMissingIndex(query) ?? []))];
}
