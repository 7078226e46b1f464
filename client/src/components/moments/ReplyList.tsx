import type { OwnMoment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { loadOlderReplies } from '../../services/moments/ownMoments';
import { Button, EmptyState, Entrance, FieldError, SectionTitle, Text } from '../shared';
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
      {olderPage.errorText !== null && <FieldError message={olderPage.errorText} />}
      {moment.nextCursor !== null && (
        <Button
          variant="ghost"
          label={t('moments.own.moreReplies')}
          isLoading={olderPage.isPending}
          onPress={olderPage.run}
        />
      )}
    </>
  );
}
