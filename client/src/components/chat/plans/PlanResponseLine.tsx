import type { PlanResponse } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConversationScope } from '../../../hooks/chat/useConversationScope';
import { Icon, Text } from '../../shared';

interface PlanResponseLineProps {
  response: PlanResponse;
  isOwn: boolean;
  /** The time, or the delivery state. */
  detail: string;
}

export function PlanResponseLine({ response, isOwn, detail }: PlanResponseLineProps) {
  const { t } = useTranslation();
  const { otherUserName: name } = useConversationScope();
  const isAccepted = response === 'accepted';
  const color = isAccepted ? 'onSecondaryContainer' : 'textMuted';

  return (
    <View accessible className="flex-row items-center justify-center gap-1.5 self-stretch px-4 py-1">
      <Icon isInline name={isAccepted ? 'checkmark-circle' : 'close-circle'} size={15} color={color} />
      <Text variant="footnote" weight="semibold" color={color} className="shrink">
        {isOwn ? t(`chat.plan.ownResponses.${response}`) : t(`chat.plan.responses.${response}`, { name })}
        <Text variant="footnote" color="textMuted">
          {` · ${detail}`}
        </Text>
      </Text>
    </View>
  );
}
