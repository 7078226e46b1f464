import type { SparkOpening } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useMomentPreview, useMomentReply } from '../../../hooks/moments/useMomentPreview';
import { MomentQuote } from '../../moments/MomentQuote';
import { Card, QuoteLabel, Text } from '../../shared';

interface ProfileOpeningProps {
  userId: string;
  momentId: string;
  /** Null until it has loaded. Meanwhile, and offline, the lookups that a list has filled apply. */
  opening: SparkOpening | null;
}

/** The Moment that connects the viewer with `userId`, and the reply that either of them has sent to it. */
export function ProfileOpening({ userId, momentId, opening }: ProfileOpeningProps) {
  const { t } = useTranslation();
  const preview = useMomentPreview(opening === null ? momentId : null);
  const { status, moment } = opening === null ? preview : ({ status: 'available', moment: opening.moment } as const);
  const isOwnMoment = moment !== null && moment.authorId !== userId;
  const received = useMomentReply(isOwnMoment && !opening?.reply ? { momentId, senderId: userId } : null);
  const reply = opening?.reply ?? received.reply;
  const author = isOwnMoment ? 'own' : 'other';

  return (
    <>
      <MomentQuote status={status} moment={moment} label={t(`sparks.moment.${moment === null ? 'unknown' : author}`)} />
      {reply !== null && (
        <Card variant="selected" className="gap-1.5">
          <QuoteLabel
            icon="chatbubble"
            label={t(isOwnMoment ? 'moments.quote.theirReply' : 'moments.reply.yours')}
            color="primary"
          />
          <Text variant="quote">{t('shared.quote', { text: reply.text })}</Text>
        </Card>
      )}
    </>
  );
}
