import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ownMomentList } from '../../services/moments/ownMoments';
import { Avatar, Icon, Text } from '../shared';

const MAX_AVATAR_COUNT = 3;

export function formatReplyCount(t: TFunction, count: number, hasMore: boolean): string {
  return hasMore ? t('moments.own.replyCountAtLeast', { count }) : t('moments.own.replyCount', { count });
}

/** The senders and the number of replies to one of the user's Moments. It opens the replies. */
export function RepliesSummary({ momentId }: { momentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moment = ownMomentList.useStore(({ items }) => items.find(({ id }) => id === momentId));

  if (moment?.replies.length === 0 && moment.nextCursor === null) {
    return (
      <Text variant="caption" color="textMuted">
        {t('moments.own.noReplies')}
      </Text>
    );
  }

  // A Moment beyond the loaded pages of ownMomentList has no count.
  const label = moment
    ? formatReplyCount(t, moment.replies.length, moment.nextCursor !== null)
    : t('moments.own.replies');
  return (
    <Pressable
      role="button"
      aria-label={t('moments.own.showReplies', { replies: label })}
      hitSlop={4}
      onPress={() => navigation.navigate('OwnMoment', { momentId })}
      className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-primaryContainer pl-4 pr-2.5 active:opacity-75"
    >
      <View className="flex-row">
        {moment?.replies.slice(0, MAX_AVATAR_COUNT).map(({ id, sender }) => (
          <View key={id} className="-ml-2.5 rounded-full bg-primaryContainer p-0.5">
            <Avatar user={sender} size={24} />
          </View>
        ))}
      </View>
      <Text variant="label" weight="bold" color="onPrimaryContainer">
        {label}
      </Text>
      <Icon name="chevron-forward" size={15} color="onPrimaryContainer" />
    </Pressable>
  );
}
