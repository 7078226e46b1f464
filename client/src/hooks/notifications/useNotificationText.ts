import {
  DAY_MS,
  getSharedIds,
  HOUR_MS,
  type ActorNotificationKind,
  type AppNotification,
  type ProfileCard,
} from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { formatDay, formatRelativeTime } from '../../locales/format';
import { formatInterests } from '../../locales/formatInterests';
import { useProfile } from '../account/useSession';
import { useNowSelector } from '../shared/useNow';

// After this, the actor's presence has expired unless it was renewed.
const NEARBY_PRESENT_TENSE_MS = 2 * HOUR_MS;
const MAX_NAMED_INTEREST_COUNT = 2;

export function useNotificationTime({ createdAt }: AppNotification): string {
  return useNowSelector((now) =>
    now - createdAt < DAY_MS ? formatRelativeTime(createdAt, now) : formatDay(createdAt, now),
  );
}

/** Returns the words after the actor's name. */
export function useNotificationHeadline(kind: ActorNotificationKind, createdAt: number, actor: ProfileCard | null) {
  const { t } = useTranslation();
  const isPresent = useNowSelector((now) => now - createdAt < NEARBY_PRESENT_TENSE_MS);
  const sharedInterests = getSharedIds(useProfile().interests, actor?.interests ?? []);
  if (kind !== 'nearby' || sharedInterests.length === 0) return t(`notifications.headlines.${kind}`);

  const interests = formatInterests(sharedInterests.slice(0, MAX_NAMED_INTEREST_COUNT));
  return t(`notifications.headlines.${isPresent ? 'isNearby' : 'wasNearby'}`, { interests });
}
