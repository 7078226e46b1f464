import type { MomentPreview, OwnMoment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { replyList } from '../../services/moments/ownMoments';
import { EmptyState, Entrance, ListFooter, ListPlaceholder, SectionTitle, Text } from '../shared';
import { SparkExplainer } from '../sparks/SparkExplainer';
import { formatReplyCount } from './RepliesSummary';
import { ReplyCard } from './ReplyCard';

/** Shows the replies that `moment` was listed with until the current ones have loaded. */
export function ReplyList({ moment }: { moment: MomentPreview & Partial<OwnMoment> }) {
  const { t } = useTranslation();
  usePagedList(replyList, moment.id);
  const { items, query, syncedAt, hasMore } = replyList.useStore();
  const isLoaded = query === moment.id && syncedAt !== null;
  const replies = isLoaded ? items : moment.replies;

  if (replies === undefined)
    return (
      <ListPlaceholder list={replyList} className="">
        {null}
      </ListPlaceholder>
    );
  if (replies.length === 0 && !hasMore) {
    return (
      <EmptyState
        isCompact
        illustration="chats"
        title={t('moments.own.noReplies')}
        message={t('moments.own.noRepliesMessage')}
      />
    );
  }
  return (
    <>
      <View className="mt-2 gap-0.5">
        <SectionTitle title={formatReplyCount(t, replies.length, isLoaded ? hasMore : Boolean(moment.nextCursor))} />
        <Text variant="caption" color="textMuted">
          {t('moments.own.repliesHint')}
        </Text>
      </View>
      {replies.length > 0 && <SparkExplainer />}
      {replies.map((reply, index) => (
        <Entrance key={reply.id} index={index}>
          <ReplyCard reply={reply} moment={moment} />
        </Entrance>
      ))}
      <ListFooter list={replyList} label={t('moments.own.moreReplies')} />
    </>
  );
}
