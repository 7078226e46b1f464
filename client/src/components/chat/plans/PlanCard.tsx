import { getAllowedPlanResponses, hasPlanEnded, SHADOWS, type MeetingPlan, type Message } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextStyle } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { playHaptic } from '../../../core/haptics';
import { useConversationScope } from '../../../hooks/chat/useConversationScope';
import { useProfileCard } from '../../../hooks/profile/useProfileCards';
import { useNow } from '../../../hooks/shared/useNow';
import { formatClockTime, formatPlanDay } from '../../../locales/format';
import { sendPlanResponse } from '../../../services/chat/composerActions';
import { sharePlan } from '../../../services/chat/sharePlan';
import { Button, Icon, QuoteLabel, Tag, Text } from '../../shared';
import { createAccessibilityActions, getBubbleClassName, useBubbleMenu, type BubbleOwner } from '../Bubble';

/** The serif font's default 1 reads as I. */
const TIME_STYLE: TextStyle = { fontVariant: ['lining-nums'] };

function PlanLink({ icon, label, onPress }: { icon?: IconName; label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60"
    >
      {icon !== undefined && <Icon isInline name={icon} size={16} color="onPrimaryContainer" />}
      <Text variant="caption" weight="bold" color={icon ? 'onPrimaryContainer' : 'textMuted'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

function PlanStatus({ plan: { state }, hasEnded }: { plan: MeetingPlan; hasEnded: boolean }) {
  const { t } = useTranslation();
  if (state === 'declined' || state === 'cancelled') return <Tag icon="close" label={t(`chat.plan.states.${state}`)} />;
  if (hasEnded) return <Tag label={t('chat.plan.ended')} />;
  if (state === 'accepted') return <Tag tone="info" icon="checkmark" label={t('chat.plan.states.accepted')} />;
  return <Tag tone="primary" icon="time-outline" label={t('chat.plan.waiting')} />;
}

function SafetyLinks({ startsAt, place }: { startsAt: number; place: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { card } = useProfileCard(useConversationScope().address.recipientId);
  return (
    <View className="-mb-3 flex-row flex-wrap justify-between gap-x-3 border-t border-border">
      {card && (
        <PlanLink
          icon="share-outline"
          label={t('chat.plan.tellFriend')}
          onPress={() => void sharePlan(card, startsAt, place)}
        />
      )}
      <PlanLink
        icon="shield-outline"
        label={t('chat.plan.safetyTips')}
        onPress={() => navigation.navigate('Legal', { name: 'safetyTips' })}
      />
    </View>
  );
}

interface PlanCardProps extends BubbleOwner {
  place: string;
  plan: MeetingPlan;
  /** Absent while the plan is queued. */
  message?: Message;
}

export function PlanCard({ place, plan, message, isOwn, actions }: PlanCardProps) {
  const { t } = useTranslation();
  const { address, isPaused, showOverlay } = useConversationScope();
  const { anchorRef, openMenu } = useBubbleMenu({ isOwn, actions });
  const now = useNow();
  const hasEnded = hasPlanEnded(plan, now);
  const isInactive = plan.state === 'declined' || plan.state === 'cancelled';
  const responses = isPaused ? [] : getAllowedPlanResponses(plan, isOwn, now);
  const titleColor = isInactive ? 'textMuted' : 'text';

  function renderControls(planMessage: Message) {
    if (!responses.includes('accepted')) {
      return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className={`max-w-full pt-2.5 ${isInactive || hasEnded ? '' : 'pb-2.5'}`}>
            <PlanStatus plan={plan} hasEnded={hasEnded} />
          </View>
          {responses.includes('cancelled') && (
            <PlanLink
              label={t('chat.plan.cancel')}
              onPress={() => showOverlay({ type: 'planCancellation', planMessage })}
            />
          )}
        </View>
      );
    }
    function acceptPlan() {
      playHaptic('success');
      sendPlanResponse(address, planMessage.id, 'accepted');
    }
    const declinePlan = () => sendPlanResponse(address, planMessage.id, 'declined');
    return (
      <View className="flex-row flex-wrap gap-2 pb-3 pt-2.5">
        <Button size="small" label={t('chat.plan.accept')} onPress={acceptPlan} className="grow" />
        <Button
          size="small"
          variant="secondary"
          label={t('chat.plan.decline')}
          onPress={declinePlan}
          className="grow"
        />
      </View>
    );
  }

  return (
    <View
      ref={anchorRef}
      className={`w-[300px] bg-surface px-4 py-3.5 ${getBubbleClassName(isOwn)}`}
      style={{ boxShadow: SHADOWS.card }}
    >
      <Pressable {...createAccessibilityActions(actions)} onLongPress={openMenu} className="gap-0.5 active:opacity-80">
        <QuoteLabel
          icon="calendar"
          label={t('chat.plan.name')}
          color={isInactive ? 'textMuted' : 'onSecondaryContainer'}
        />
        <Text variant="heading" color={titleColor} className={isInactive ? 'line-through' : ''} style={TIME_STYLE}>
          {`${formatPlanDay(plan.startsAt, now)}, ${formatClockTime(plan.startsAt)}`}
        </Text>
        <Text color="textMuted">{place}</Text>
      </Pressable>
      {message !== undefined && renderControls(message)}
      {message !== undefined && !isInactive && !hasEnded && <SafetyLinks startsAt={plan.startsAt} place={place} />}
    </View>
  );
}
