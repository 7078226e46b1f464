import { hasSparkAction, type AppNotification } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMomentReply } from '../../hooks/moments/useMomentPreview';
import { useNotificationText } from '../../hooks/notifications/useNotificationText';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useSparkStatus } from '../../hooks/sparks/useSparkFlow';
import { useWaitingSpark } from '../../hooks/sparks/useSparks';
import { openActorProfile, openNotification } from '../../services/notifications/openNotification';
import type { SafetyTarget } from '../../stores/moderation/safetySheetStore';
import { SafetyButton } from '../moderation/SafetyButton';
import { Avatar, Button, Card, DetailLine, SkeletonList, Tag, Text, ULTRA_BADGE } from '../shared';
import { SparkAnswerButtons } from '../sparks/SparkAnswerButtons';
import { SparkButton } from '../sparks/SparkButton';
import { KIND_ICONS } from './kindIcons';
import { NotificationQuote } from './NotificationQuote';

interface NotificationRowProps {
  notification: AppNotification;
  isNew: boolean;
}

function getReportedContent({ kind, sparkId }: AppNotification, replyId?: string): SafetyTarget['content'] {
  if (replyId !== undefined) return { type: 'momentReply', id: replyId };
  return kind === 'sparkReceived' && sparkId !== null ? { type: 'spark', id: sparkId } : undefined;
}

export const NotificationRow = memo(function NotificationRow({ notification, isNew }: NotificationRowProps) {
  const { t } = useTranslation();
  // When narrow, the quote and the buttons also use the room under the avatar.
  const { isNarrow } = useWindowSize();
  const { kind, actorId, band, sparkId, chatId, momentId } = notification;
  const { status, card } = useProfileCard(actorId);
  const waitingSpark = useWaitingSpark(kind === 'sparkReceived' ? sparkId : null);
  const replyKey = kind === 'momentReply' && momentId !== null ? { momentId, senderId: actorId } : null;
  const { status: replyStatus, reply } = useMomentReply(replyKey);
  const { headline, details } = useNotificationText(notification, card, waitingSpark);
  const sparkStatus = useSparkStatus(actorId);

  if (status === 'loading') return <SkeletonList count={1} />;
  const name = card?.displayName ?? t('notifications.unknownActor');
  const hasActions = hasSparkAction(kind) || waitingSpark !== undefined;

  return (
    <Card variant={waitingSpark?.ultra ? 'gold' : isNew || hasActions ? 'raised' : 'muted'} className="gap-2">
      <View className="flex-row">
        <Pressable
          role="button"
          aria-label={[`${name} ${headline}`, ...details].filter(Boolean).join(', ')}
          onPress={() => openNotification(notification)}
          className="min-h-11 flex-1 flex-row gap-3 active:opacity-60"
        >
          <View>
            <Avatar
              user={card ?? { userId: actorId, displayName: name }}
              size={46}
              badge={waitingSpark?.ultra ? ULTRA_BADGE : { icon: KIND_ICONS[kind] }}
            />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="label" weight="medium">
              <Text variant="label" weight="bold">
                {name}
              </Text>{' '}
              {headline}
            </Text>
            <DetailLine phrases={details} />
          </View>
        </Pressable>
        <SafetyButton
          name={name}
          target={{
            userId: actorId,
            content: getReportedContent(notification, reply?.id),
            chatId: chatId ?? undefined,
          }}
          className="-mr-2.5 -mt-2.5"
        />
      </View>

      {hasActions && (
        <View className={`gap-2.5 ${isNarrow ? 'pt-1.5' : 'pl-[58px] pt-0.5'}`}>
          {replyKey !== null && <NotificationQuote status={replyStatus} text={reply?.text} />}
          {waitingSpark?.message ? <NotificationQuote status="available" text={waitingSpark.message} /> : null}
          {waitingSpark !== undefined && <SparkAnswerButtons sparkId={waitingSpark.id} />}
          {hasSparkAction(kind) && (
            <View className="flex-row flex-wrap items-center gap-2">
              <SparkButton target={{ userId: actorId, source: 'notification', band, momentId }} />
              {sparkStatus.kind === 'rejected' && <Tag tone="danger" label={t('sparks.inbox.notSent')} />}
              {sparkStatus.kind === 'available' && (
                <Button
                  size="small"
                  variant="secondary"
                  label={t('notifications.viewProfile')}
                  accessibilityLabel={t('notifications.viewProfileOf', { name })}
                  onPress={() => openActorProfile(notification)}
                />
              )}
            </View>
          )}
        </View>
      )}
    </Card>
  );
});
