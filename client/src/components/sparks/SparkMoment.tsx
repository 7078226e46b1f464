import { useTranslation } from 'react-i18next';
import { useMomentPreview } from '../../hooks/moments/useMomentPreview';
import { MomentQuote } from '../moments/MomentQuote';

interface SparkMomentProps {
  momentId: string;
  otherUserId: string;
}

/** The Moment that a Spark is about, which either of its two users may have written. */
export function SparkMoment({ momentId, otherUserId }: SparkMomentProps) {
  const { t } = useTranslation();
  const { moment } = useMomentPreview(momentId);
  const author = moment?.authorId === otherUserId ? 'other' : 'own';
  const label = t(`sparks.moment.${moment === null ? 'unknown' : author}`);
  return <MomentQuote momentId={momentId} label={label} />;
}
