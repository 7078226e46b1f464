import type { OwnMoment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/shared/useAction';
import { loadOlderReplies } from '../../services/moments/ownMoments';
import { EmptyState, Entrance, NextPageButton, SectionTitle, Text } from '../shared';
import { formatReplyCount } from './RepliesSummary';
import { ReplyCard } from './ReplyCard';

export function ReplyList({ moment }: { moment: OwnMoment }) {
  const { t } = useTranslation();
  const olderPage = useAction(() => loadOlderReplies(moment.id));

  if (moment.replies.length === 0 && moment.nextCursor === null) {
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
        <SectionTitle title={formatReplyCount(t, moment)} />
        <Text variant="caption" color="textMuted">
          {t('moments.own.repliesHint')}
        </Text>
      </View>
      {moment.replies.map((reply, index) => (
        <Entrance key={reply.id} index={index}>
          <ReplyCard reply={reply} moment={moment} />
        </Entrance>
      ))}
      {moment.nextCursor !== null && <NextPageButton label={t('moments.own.moreReplies')} action={olderPage} />}
    </>
  );
}
