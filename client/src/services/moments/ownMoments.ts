import {
  MOMENTS_PER_DAY,
  ownMomentSchema,
  receivedReplySchema,
  type AppNotification,
  type MomentsCursor,
  type OwnMoment,
  type ReceivedReply,
  type RepliesPage,
} from '@nearlight/common';
import { isUserAvailable, useAvailabilityStore } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { createPagedList } from '../../core/pagedList';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { notificationList } from '../notifications/notificationList';

function omitUnavailableSenders(moments: OwnMoment[]): OwnMoment[] {
  return moments.map((moment) => ({
    ...moment,
    replies: moment.replies.filter(({ sender }) => isUserAvailable(sender.userId)),
  }));
}

export const ownMomentList = createPagedList<OwnMoment, null, MomentsCursor>({
  name: 'ownMomentList',
  itemSchema: ownMomentSchema,
  savedCount: MOMENTS_PER_DAY,
  getKey: ({ id }) => id,
  async fetchPage(_query, cursor) {
    const { moments, nextCursor } = await callApi('listOwnMoments', { cursor });
    return { items: omitUnavailableSenders(moments), nextCursor };
  },
});

/** The query is the id of an own Moment. */
export const replyList = createPagedList<ReceivedReply, string, NonNullable<RepliesPage['nextCursor']>>({
  name: 'replyList',
  itemSchema: receivedReplySchema,
  getKey: ({ id }) => id,
  getUserIds: ({ sender }) => [sender.userId],
  async fetchPage(momentId, cursor) {
    const { replies, nextCursor } = await callApi('listMomentReplies', { momentId, cursor });
    return { items: replies, nextCursor };
  },
});

function joinReplyIds(notifications: AppNotification[]): string {
  return notifications.flatMap(({ id, kind }) => (kind === 'momentReply' ? id : [])).join();
}

export function startOwnMomentUpdates(): Unsubscribe {
  return combineSubscriptions([
    useAvailabilityStore.subscribe(() => ownMomentList.updateItems(omitUnavailableSenders)),
    // Replies are server-only, so a change of their notifications is the signal to fetch them.
    notificationList.useStore.subscribe(({ items }, { items: previousItems }) => {
      if (joinReplyIds(items) === joinReplyIds(previousItems)) return;
      ownMomentList.invalidate();
      replyList.invalidate();
    }),
  ]);
}
