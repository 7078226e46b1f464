import type { ProfileCard } from '@nearlight/common';
import { Share } from 'react-native';
import { logError } from '../../core/logError';
import { showToast } from '../../core/toastStore';
import { formatDate } from '../../locales/format';
import { i18n } from '../../locales/i18n';

/** The date is absolute, since the friend may read the text on another day. */
const TIME_FORMAT = { weekday: 'long', day: 'numeric', month: 'long', hour: 'numeric', minute: '2-digit' } as const;

/** Hands the other user's name and age, the time and the place to the system's share sheet. */
export async function sharePlan({ displayName, age }: ProfileCard, startsAt: number, place: string): Promise<void> {
  const time = formatDate(startsAt, TIME_FORMAT);
  try {
    await Share.share({ message: i18n.t('chat.plan.shareText', { name: displayName, age, time, place }) });
  } catch (error) {
    logError('Could not open the share sheet.', error);
    showToast(i18n.t('chat.plan.shareFailed'), { tone: 'error' });
  }
}
