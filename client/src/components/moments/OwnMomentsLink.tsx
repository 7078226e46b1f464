import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { ownMomentList } from '../../services/moments/ownMoments';
import { Icon, Text } from '../shared';
import { formatReplyCount } from './RepliesSummary';

/** Opens the user's own Moments, which the feed omits once the user is 25 km from where they were posted. */
export function OwnMomentsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, isExtremelyNarrow } = useWindowSize();
  const { items: moments, hasMore } = ownMomentList.useStore();
  if (moments.length === 0) return null;

  const replies = moments.flatMap((moment) => moment.replies);
  const hasMoreReplies = hasMore || moments.some(({ nextCursor }) => nextCursor !== null);

  return (
    <Pressable
      role="button"
      aria-label={t('moments.own.listTitle')}
      onPress={() => navigation.navigate('OwnMoments')}
      className="-my-2 min-h-11 flex-row items-center gap-2 px-1 py-2 active:opacity-60"
    >
      {!isExtremelyNarrow && <Icon name={MOMENT_ICON} size={15} color="primary" />}
      <Text variant="label" color="primary" className="flex-1">
        {t('moments.own.listTitle')}
        {!isNarrow && ` · ${moments.length}${hasMore ? '+' : ''}`}
      </Text>
      {replies.length > 0 && (
        <Text variant="caption" color="textMuted">
          {formatReplyCount(t, replies.length, hasMoreReplies)}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Pressable>
  );
}
