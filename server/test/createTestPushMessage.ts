import { randomUUID } from 'node:crypto';
import type { NotificationKind, PushMessage } from '@nearlight/common';

export function createTestPushMessage(kind: NotificationKind): PushMessage {
  const actorId = randomUUID();
  return {
    title: 'Tomás',
    body: 'Replied to your Moment',
    badgeCount: 2,
    data: {
      pushId: randomUUID(),
      notificationId: `${kind}_${randomUUID()}_${actorId}`,
      recipientId: randomUUID(),
      kind,
      actorId,
      createdAt: Date.UTC(2027, 0, 10),
    },
  };
}
