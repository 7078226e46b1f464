import { hasSparkAction, isolateText, type ActorNotificationKind, type AppNotification } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMomentReply } from '../../hooks/moments/useMomentPreview';
import { useNotificationHeadline, useNotificationTime } from '../../hooks/notifications/useNotificationText';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useSparkStatus } from '../../hooks/sparks/useSparkFlow';
import { useReceivedSparkState } from '../../hooks/sparks/useSparks';
import { openActorProfile, openNotification } from '../../services/notifications/openNotification';
import type { SafetyTarget } from '../../stores/moderation/safetySheetStore';
import { SafetyButton } from '../moderation/SafetyButton';
import { Avatar, Button, Card, DetailLine, SkeletonList, Tag, Text } from '../shared';
import { SparkButton } from '../sparks/SparkButton';
import { SPARK_STATE_TONES } from '../sparks/sparkStateTones';
import { KIND_ICONS } from './kindIcons';
import { ReplyQuote } from './ReplyQuote';

interface ActorNotificationRowProps {
  notification: AppNotification;
  kind: ActorNotificationKind;
  isNew: boolean;
}

function getReportedContent({ kind, sparkId }: AppNotification, replyId?: string): SafetyTarget['content'] {
  if (replyId !== undefined) return { type: 'momentReply', id: replyId };
  return kind === 'sparkReceived' && sparkId !== null ? { type: 'spark', id: sparkId } : undefined;
}

function SparkActions({ notification, name }: { notification: AppNotification; name: string }) {
  const { t } = useTranslation();
  const { actorId, band, momentId } = notification;
  const status = useSparkStatus(actorId);

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <SparkButton target={{ userId: actorId, source: 'notification', band, momentId }} />
      {status.kind === 'rejected' && <Tag tone="danger" label={t('sparks.inbox.notSent')} />}
      {status.kind === 'available' && (
        <Button
          size="small"
          variant="secondary"
          label={t('notifications.viewProfile')}
          accessibilityLabel={t('notifications.viewProfileOf', { name })}
          onPress={() => openActorProfile(notification)}
        />
      )}
    </View>
  );
}

/** A notification that another user caused, unless it is a pending Spark. */
export function ActorNotificationRow({ notification, kind, isNew }: ActorNotificationRowProps) {
  const { t } = useTranslation();
  // When narrow, the quote and the buttons also use the space under the avatar.
  const { isNarrow } = useWindowSize();
  const { actorId, band, sparkId, chatId, momentId, createdAt } = notification;
  const { status, card } = useProfileCard(actorId);
  const sparkState = useReceivedSparkState(kind === 'sparkReceived' ? sparkId : null);
  const replyKey = kind === 'momentReply' && momentId !== null ? { momentId, senderId: actorId } : null;
  const { status: replyStatus, reply } = useMomentReply(replyKey);
  const headline = useNotificationHeadline(kind, createdAt, card);
  const details = [band && t('pulse.band', { band }), useNotificationTime(notification)];

  if (status === 'loading') return <SkeletonList count={1} />;
  const name = card?.displayName ?? t('notifications.unknownActor');
  const stateLabel = sparkState && t(`sparks.inbox.states.${sparkState}`);
  const isReplyUnavailable = replyKey !== null && replyStatus === 'unavailable';
  const hasSparkButton = hasSparkAction(kind) && !isReplyUnavailable;
  // The inbox no longer lists such a Spark, nor the Moment such a reply.
  const opensProfile =
    isReplyUnavailable || (kind === 'sparkReceived' && sparkState !== null && sparkState !== 'accepted');

  return (
    <Card variant={isNew || hasSparkButton ? 'raised' : 'muted'} className="gap-2">
      <View className="flex-row">
        <Pressable
          role="button"
          aria-label={[`${name} ${headline}`, stateLabel, ...details].filter(Boolean).join(', ')}
          onPress={() => (opensProfile ? openActorProfile(notification) : openNotification(notification))}
          className="min-h-11 flex-1 flex-row gap-3 active:opacity-60"
        >
          <View>
            <Avatar
              user={card ?? { userId: actorId, displayName: name }}
              size={46}
              badge={{ icon: KIND_ICONS[kind] }}
            />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="label" weight="medium">
              <Text variant="label" weight="bold">
                {isolateText(name)}
              </Text>{' '}
              {headline}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              {sparkState && stateLabel ? (
                <Tag size="tiny" tone={SPARK_STATE_TONES[sparkState]} label={stateLabel} />
              ) : null}
              <DetailLine phrases={details} />
            </View>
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

      {hasSparkAction(kind) && (
        <View className={`gap-2.5 ${isNarrow ? 'pt-1.5' : 'pl-[58px] pt-0.5'}`}>
          {replyKey !== null && <ReplyQuote momentId={replyKey.momentId} status={replyStatus} text={reply?.text} />}
          {hasSparkButton && <SparkActions notification={notification} name={name} />}
        </View>
      )}
    </Card>
  );
}
