import type { AppNotification } from '@nearlight/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import {
  markAllNotificationsSeen,
  isUnseen,
  notificationList,
  isShownBySpark,
} from '../../services/notifications/notificationList';
import { notifiedSparkList, receivedSparkList } from '../../services/sparks/sparkLists';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { useIsForeground } from '../shared/useDevice';

type SectionName = 'new' | 'earlier';

export type NotificationListItem =
  | { type: 'section'; id: SectionName }
  | { type: 'prompt'; id: 'prompt' }
  | { type: 'notification'; id: string; notification: AppNotification; isNew: boolean };

const PROMPT_ITEM: NotificationListItem = { type: 'prompt', id: 'prompt' };

function createSection(name: SectionName, notifications: AppNotification[]): NotificationListItem[] {
  if (notifications.length === 0) return [];
  const isNew = name === 'new';
  return [
    { type: 'section', id: name },
    ...notifications.map(
      (notification) => ({ type: 'notification', id: notification.id, notification, isNew }) as const,
    ),
  ];
}

function useListedNotifications(): AppNotification[] {
  const sparks = receivedSparkList.useStore(({ items }) => items);
  return notificationList.useStore(useShallow(({ items }) => items.filter((item) => !isShownBySpark(item, sparks))));
}

/** Marks what is on screen as seen. Those notifications stay under "New" until the screen closes. */
export function useNotificationSections(): NotificationListItem[] {
  const notifications = useListedNotifications();
  const seenUntil = useNotificationStore((state) => state.seenUntil);
  const unseenIds = notificationList.useStore(
    useShallow(({ items }) => items.filter((item) => isUnseen(item, seenUntil)).map(({ id }) => id)),
  );
  const [newIds, setNewIds] = useState(new Set(unseenIds));
  if (unseenIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unseenIds]));

  const hasSparkNotification = notifications.some(({ kind }) => kind === 'sparkReceived');
  useEffect(() => (hasSparkNotification ? notifiedSparkList.start() : undefined), [hasSparkNotification]);

  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isFocused && isForeground && unseenIds.length > 0) markAllNotificationsSeen();
  }, [isFocused, isForeground, unseenIds]);

  return useMemo(() => {
    if (notifications.length === 0) return [];
    const newNotifications = notifications.filter(({ id }) => newIds.has(id));
    const earlierNotifications = notifications.filter(({ id }) => !newIds.has(id));
    // The prompt follows what is new, so that it never pushes that off the screen.
    return [...createSection('new', newNotifications), PROMPT_ITEM, ...createSection('earlier', earlierNotifications)];
  }, [notifications, newIds]);
}
