import { useTranslation } from 'react-i18next';
import { formatList } from '../../locales/format';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { blockOutbox } from '../../services/moderation/blocking';
import { sparkOutbox } from '../../services/sparks/sparkOutbox';
import { Banner } from '../shared';

/** Names the outbox entries that a sign-out would discard. Renders nothing when there are none. */
export function UnsentItemsBanner() {
  const { t } = useTranslation();
  const counts = [
    ['messages', messageOutbox.useStore(({ entries }) => entries.length)],
    ['sparks', sparkOutbox.useStore(({ entries }) => entries.length)],
    ['blocks', blockOutbox.useStore(({ entries }) => entries.length)],
  ] as const;
  const items = counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`account.signOut.unsent.${kind}`, { count }));
  if (items.length === 0) return null;

  return (
    <Banner
      variant="error"
      icon="time-outline"
      title={t('account.signOut.unsent.title', { items: formatList(items) })}
      message={t('account.signOut.unsent.message')}
    />
  );
}
