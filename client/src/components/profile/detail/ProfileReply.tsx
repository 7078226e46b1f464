import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/account/useSession';
import { useMomentPreview, useMomentReply } from '../../../hooks/moments/useMomentPreview';
import { Card, QuoteLabel, Text } from '../../shared';

/** What `senderId` replied to the viewer's Moment. Renders nothing without a reply. */
export function ProfileReply({ momentId, senderId }: { momentId: string; senderId: string }) {
  const { t } = useTranslation();
  const viewerId = useUser().id;
  const { moment } = useMomentPreview(momentId);
  const { reply } = useMomentReply(moment?.authorId === viewerId ? { momentId, senderId } : null);
  if (!reply) return null;

  return (
    <Card variant="selected" className="gap-1.5">
      <QuoteLabel icon="chatbubble" label={t('moments.quote.theirReply')} color="primary" />
      <Text variant="quote">{t('shared.quote', { text: reply.text })}</Text>
    </Card>
  );
}
