import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../hooks/account/useUnsentCount';
import { formatList } from '../../locales/format';
import { Banner } from '../shared';

/** Names the outbox entries that a sign-out would send first, or else discard. Renders nothing when there are none. */
export function UnsentItemsBanner({ canSend }: { canSend: boolean }) {
  const { t } = useTranslation();
  const totalCount = useUnsentCount();
  const counts = [
    ['messages', useUnsentCount('messages')],
    ['sparks', useUnsentCount('sparks')],
    ['declines', useUnsentCount('declines')],
    ['blocks', useUnsentCount('blocks')],
  ] as const;
  if (totalCount === 0) return null;

  const items = counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`account.signOut.unsent.${kind}`, { count }));
  return (
    <Banner
      variant={canSend ? 'info' : 'error'}
      icon="time-outline"
      title={t('account.signOut.unsent.title', { items: formatList(items) || t('account.signOut.unsent.changes') })}
      message={t(canSend ? 'account.signOut.unsent.sendingMessage' : 'account.signOut.unsent.message')}
    />
  );
}
