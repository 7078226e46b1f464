import type { OpeningKey, SparkOpening as Opening } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { useSparkOpening } from '../../hooks/sparks/useSparkOpening';
import { ExpandableText, QuoteLabel, Skeleton, SkeletonGroup, Text } from '../shared';
import { ReplyBubble } from './ReplyBubble';

interface SparkOpeningProps extends OpeningKey {
  name: string;
  direction: 'received' | 'sent';
}

const CONTAINER_CLASS_NAME = 'gap-1.5 rounded-button bg-surfaceMuted p-3';

function getLabelKey({ key, moment, reply }: Opening, direction: SparkOpeningProps['direction']) {
  const isOwnMoment = moment.authorId !== key.userId;
  if (reply === null) return isOwnMoment ? 'sparks.moment.own' : 'sparks.moment.other';
  return `sparks.opening.${direction}.${isOwnMoment ? 'theirReply' : 'ownReply'}` as const;
}

/** The Moment that a Spark is about, with the reply to it. Renders nothing when there is none. */
export function SparkOpening({ userId, momentId, name, direction }: SparkOpeningProps) {
  const { t } = useTranslation();
  const { status, opening } = useSparkOpening({ userId, momentId });

  if (opening !== null) {
    const { moment, reply } = opening;
    return (
      <View className={CONTAINER_CLASS_NAME}>
        <QuoteLabel
          icon={reply === null ? MOMENT_ICON : 'flash'}
          label={t(getLabelKey(opening, direction), { name })}
          color="onSecondaryContainer"
        />
        <ExpandableText variant="excerpt" text={moment.text} lineCount={3} />
        {reply !== null && <ReplyBubble text={reply.text} isOwn={reply.senderId !== userId} />}
      </View>
    );
  }
  // Without a momentId an opening is unlikely, so no space is reserved for one.
  if (momentId === null || status === 'unavailable') return null;
  return (
    <View className={CONTAINER_CLASS_NAME}>
      <QuoteLabel icon={MOMENT_ICON} label={t('sparks.moment.unknown')} color="onSecondaryContainer" />
      {status === 'error' ? (
        <Text variant="caption" color="textMuted">
          {t('sparks.opening.loadError')}
        </Text>
      ) : (
        <SkeletonGroup className="gap-2.5 py-1">
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-3/5" />
        </SkeletonGroup>
      )}
    </View>
  );
}
