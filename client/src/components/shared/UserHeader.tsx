import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Avatar, type AvatarUser } from './Avatar';
import { DetailLine } from './DetailLine';
import { ScoreDisc } from './ScoreDisc';
import { Tag, type TagProps } from './Tag';
import { shieldTap } from './TapShield';
import { UserName, type NamedUser } from './UserName';

interface UserHeaderProps {
  user: AvatarUser & NamedUser;
  /** The phrases of the detail line. Absent ones are omitted. */
  details: (string | null | undefined)[];
  /** Follows the name. */
  tag?: Omit<TagProps, 'size'>;
  /** The result of useMatchScore. */
  match?: { score: number; isGold: boolean };
  isOnline?: boolean;
  avatarBadge?: ComponentProps<typeof Avatar>['badge'];
  /** Makes all but `action` one button. Omit it inside a pressable Card. */
  onPress?: () => void;
  /** Replaces the button's default label, "View Mira’s profile". */
  accessibilityLabel?: string;
  /** A control at the end of the row, such as SafetyButton. */
  action?: ReactNode;
}

/** The top row of a card about a user: avatar, name, age, badge, tag, detail line and score. */
export function UserHeader(props: UserHeaderProps) {
  const { user, details, tag, match, isOnline, avatarBadge, onPress, accessibilityLabel, action } = props;
  const { t } = useTranslation();
  const { isNarrow, isVeryNarrow } = useWindowSize();
  const hasTwoRows = match !== undefined && (action ? isNarrow : isVeryNarrow);
  const scoreDisc = match && <ScoreDisc {...match} />;
  const tagPill = tag && <Tag {...tag} size="tiny" />;
  const avatar = <Avatar user={user} size={44} isOnline={isOnline} badge={avatarBadge} />;

  const content = hasTwoRows ? (
    <>
      <View className={`flex-row items-center gap-3 ${action ? 'pr-9' : ''}`}>
        {avatar}
        <UserName user={user} className="flex-1" />
      </View>
      <View className="mt-1.5 flex-row items-center gap-3">
        <View className="flex-1 items-start gap-1">
          {tagPill}
          <DetailLine phrases={details} />
        </View>
        {scoreDisc}
      </View>
    </>
  ) : (
    <View className={`flex-row items-center gap-2.5 ${action ? 'pr-9' : ''}`}>
      {avatar}
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <UserName user={user} className="shrink" />
          {tagPill}
        </View>
        <DetailLine phrases={details} />
      </View>
      {scoreDisc}
    </View>
  );
  const hintParts = [
    user.verified && t('shared.verified'),
    tag?.label,
    ...details,
    match && t('shared.matchScore', { score: match.score }),
  ];

  return (
    <View>
      {onPress === undefined ? (
        content
      ) : (
        <Pressable
          role="button"
          aria-label={accessibilityLabel ?? t('shared.openProfile', { name: user.displayName })}
          accessibilityHint={hintParts.filter(Boolean).join(', ')}
          onPress={shieldTap(onPress)}
          className="active:opacity-70"
        >
          {content}
        </Pressable>
      )}
      {action ? <View className="absolute -right-2.5 top-0">{action}</View> : null}
    </View>
  );
}
