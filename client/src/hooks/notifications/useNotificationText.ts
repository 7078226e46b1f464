import { DAY_MS, getSharedIds, HOUR_MS, type AppNotification, type ProfileCard, type Spark } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { formatDay, formatDuration, formatRelativeTime } from '../../locales/format';
import { formatInterests } from '../../locales/formatInterests';
import { useProfile } from '../account/useSession';
import { useNow } from '../shared/useNow';

// After this, the actor's presence has expired unless it was renewed.
const NEARBY_PRESENT_TENSE_MS = 2 * HOUR_MS;
const MAX_NAMED_INTEREST_COUNT = 2;

/** Returns the words after the actor's name, and the phrases of the line below them. */
export function useNotificationText(
  { kind, band, createdAt }: AppNotification,
  actor: ProfileCard | null,
  waitingSpark: Spark | undefined,
): { headline: string; details: (string | null)[] } {
  const { t } = useTranslation();
  const now = useNow();
  const { interests } = useProfile();

  function getHeadline(): string {
    if (waitingSpark?.ultra) return t('notifications.headlines.ultraSparkReceived');
    const sharedInterests = getSharedIds(interests, actor?.interests ?? []).slice(0, MAX_NAMED_INTEREST_COUNT);
    if (kind !== 'nearby' || sharedInterests.length === 0) return t(`notifications.headlines.${kind}`);

    const key = now - createdAt < NEARBY_PRESENT_TENSE_MS ? 'isNearby' : 'wasNearby';
    return t(`notifications.headlines.${key}`, { interests: formatInterests(sharedInterests) });
  }

  function getTimeText(): string {
    if (waitingSpark) return t('notifications.expiresIn', { duration: formatDuration(waitingSpark.expiresAt - now) });
    return now - createdAt < DAY_MS ? formatRelativeTime(createdAt, now) : formatDay(createdAt, now);
  }

  return { headline: getHeadline(), details: [band && t('pulse.band', { band }), getTimeText()] };
}
