import * as z from 'zod';
import { LOOPBACK_HOST, PORTS } from '../devApi';
import type { Exchange } from './faultProxy';

// The Firestore emulator keeps a listener until its client removes it, even after the channel has closed, and reruns
// its query at each write to the collection. After a hundred tests, one write to `sparks` took more than a second.

export type ListenExchange = Pick<Exchange, 'url' | 'requestBody' | 'responseBody'>;

interface Channel {
  /** The number of messages that the client has sent, which is the offset of the next one. */
  messageCount: number;
  targetIds: Set<number>;
  database: string;
}

export const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

const messageSchema = z.object({
  database: z.string(),
  addTarget: z.object({ targetId: z.number() }).optional(),
  removeTarget: z.number().optional(),
});

/** Replays the WebChannel requests of the Firestore SDK, and returns the state of each channel by its id. */
function readChannels(exchanges: ListenExchange[]): Map<string, Channel> {
  const channels = new Map<string, Channel>();
  for (const { url, requestBody, responseBody } of exchanges) {
    // The first request of a channel gets its id in the response.
    const channelId = /[?&]SID=([^&]+)/.exec(url)?.[1] ?? /\["c","([^"]+)"/.exec(responseBody)?.[1];
    if (!url.includes(LISTEN_PATH) || channelId === undefined) continue;

    const channel = channels.get(channelId) ?? { messageCount: 0, targetIds: new Set(), database: '' };
    channels.set(channelId, channel);
    const form = new URLSearchParams(requestBody);
    const count = Number(form.get('count'));
    channel.messageCount = Math.max(channel.messageCount, Number(form.get('ofs')) + count);
    for (let index = 0; index < count; index += 1) {
      const message = messageSchema.parse(JSON.parse(form.get(`req${index}___data__`) ?? ''));
      channel.database = message.database;
      if (message.addTarget !== undefined) channel.targetIds.add(message.addTarget.targetId);
      if (message.removeTarget !== undefined) channel.targetIds.delete(message.removeTarget);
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

/** Removes the listeners that a client added in `exchanges` and left behind. */
export async function removeListeners(exchanges: ListenExchange[]): Promise<void> {
  for (const [channelId, channel] of readChannels(exchanges)) {
    if (channel.targetIds.size > 0) await removeTargets(channelId, channel);
  }
}
