import { pushMessageSchema, type PushMessage } from '@nearlight/common';
import type { PushSender } from '@nearlight/server/src/adapters/push/PushSender';
import { openCollection } from '@nearlight/server/src/core/collections';
import { getFirestore } from 'firebase-admin/firestore';

function getQueue(token: string) {
  return openCollection(getFirestore(), `devPushQueues/${token}/pushes`, pushMessageSchema);
}

/** Stands in for FCM and APNs: it queues each push until FakePush takes it. */
export const fakePushSender: PushSender = {
  async send({ token }, message) {
    await getQueue(token).add(message);
    return 'sent';
  },
};

/** Returns and removes the pushes that are queued for `token`, oldest first. */
export async function takePushes(token: string): Promise<PushMessage[]> {
  const { docs } = await getQueue(token).orderBy('data.createdAt').get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  return docs.map((snapshot) => snapshot.data());
}
