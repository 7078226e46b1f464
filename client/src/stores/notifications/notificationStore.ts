import { notificationSchema, timestampSchema, type AppNotification } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

export const NOTIFICATION_PAGE_SIZE = 50;

interface NotificationState {
  /** Newest first. */
  notifications: AppNotification[];
  /** When the server last confirmed `notifications`. Null before the first time. */
  syncedAt: number | null;
  /** How many notifications the listener asks for. */
  queryLimit: number;
  hasMore: boolean;
  /** The failure that ended the listener. */
  error: unknown;
  /** Notifications up to this `createdAt` count as seen, before the server has stored that. */
  seenUntil: number;
}

export const useNotificationStore = createAccountStore<NotificationState>({
  name: 'notifications',
  initialState: {
    notifications: [],
    syncedAt: null,
    queryLimit: NOTIFICATION_PAGE_SIZE,
    hasMore: false,
    error: null,
    seenUntil: 0,
  },
  schema: z.object({
    notifications: z.array(notificationSchema),
    syncedAt: timestampSchema.nullable(),
    seenUntil: timestampSchema,
  }),
  selectSavedState: (state) => ({ ...state, notifications: state.notifications.slice(0, NOTIFICATION_PAGE_SIZE) }),
  removeUser: ({ notifications }, userId) => ({
    notifications: notifications.filter(({ actorId }) => actorId !== userId),
  }),
});

export function selectUnseenNotifications({ notifications, seenUntil }: NotificationState): AppNotification[] {
  return notifications.filter(({ seen, createdAt }) => !seen && createdAt > seenUntil);
}

export function loadMoreNotifications(): void {
  const { hasMore, queryLimit } = useNotificationStore.getState();
  if (hasMore) useNotificationStore.setState({ hasMore: false, queryLimit: queryLimit + NOTIFICATION_PAGE_SIZE });
}

/** Clearing the error restarts the listener. */
export function retryNotifications(): void {
  useNotificationStore.setState({ error: null });
}
