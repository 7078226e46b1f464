import { MINUTE_MS, type AppNotification } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import type { Unsubscribe } from '../../core/subscriptions';
import { IDLE_REQUEST, omitExpired, useOwnMomentsStore } from '../../stores/moments/momentsStore';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { fetchForRevision } from './fetchForRevision';

/** A failure is stored, and the Moments stay as they were. */
export async function refreshOwnMoments(): Promise<void> {
  // The object identifies this request: only the latest one may write its result.
  const request = { isLoading: true, error: null };
  const isLatest = () => useOwnMomentsStore.getState().refreshRequest === request;
  useOwnMomentsStore.setState({ refreshRequest: request });
  try {
    const { moments } = await fetchForRevision(useOwnMomentsStore, () => callApi('listOwnMoments', {}));
    if (!isLatest()) return;
    useOwnMomentsStore.setState({
      moments: omitExpired(moments),
      refreshedAt: Date.now(),
      refreshRequest: IDLE_REQUEST,
    });
  } catch (error) {
    if (isLatest()) useOwnMomentsStore.setState({ refreshRequest: { isLoading: false, error } });
  }
}

export function refreshStaleOwnMoments(): void {
  const { refreshedAt, refreshRequest } = useOwnMomentsStore.getState();
  const isFresh = Date.now() - (refreshedAt ?? 0) < MINUTE_MS && refreshRequest.error === null;
  if (!isFresh && !refreshRequest.isLoading) void refreshOwnMoments();
}

export async function loadOlderReplies(momentId: string): Promise<void> {
  const cursor = useOwnMomentsStore.getState().moments.find((moment) => moment.id === momentId)?.nextCursor;
  if (!cursor) return;
  const page = await fetchForRevision(useOwnMomentsStore, () => callApi('listMomentReplies', { momentId, cursor }));
  useOwnMomentsStore.setState(({ moments }) => ({
    moments: moments.map((moment) =>
      moment.nextCursor === cursor
        ? { ...moment, replies: [...moment.replies, ...page.replies], nextCursor: page.nextCursor }
        : moment,
    ),
  }));
}

function getNewestReplyTime(notifications: AppNotification[]): number {
  return notifications.find(({ kind }) => kind === 'momentReply')?.createdAt ?? 0;
}

/** Replies are server-only, so the notification of a new one is the signal to fetch it. */
export function refreshOwnMomentsOnReply(): Unsubscribe {
  return useNotificationStore.subscribe((state, previousState) => {
    if (getNewestReplyTime(state.notifications) > getNewestReplyTime(previousState.notifications))
      void refreshOwnMoments();
  });
}
