import { useTranslation } from 'react-i18next';
import { useMomentPreview } from '../../../hooks/moments/useMomentPreview';
import { useSparkOpening } from '../../../hooks/sparks/useSparkOpening';
import type { SparkStatus } from '../../../stores/sparks/sparkStatus';
import type { SparkTarget } from '../../../stores/sparks/sparkTarget';
import { MomentQuote } from '../../moments/MomentQuote';
import { ProfileMoments } from '../../moments/ProfileMoments';
import { ProfileOpening } from './ProfileOpening';

function OpenedOwnMoment({ momentId }: { momentId: string }) {
  const { t } = useTranslation();
  const { status, moment } = useMomentPreview(momentId);
  return <MomentQuote status={status} moment={moment} label={t('profileDetail.openedMoment')} />;
}

/** Starts with the Moment and reply that the inbox shows for the same Spark. */
function MomentsWithOpening({ target, status }: ProfileMomentSectionProps) {
  const { userId } = target;
  const namedMomentId = target.momentId ?? (status.kind === 'received' ? status.spark.momentId : null);
  // A Spark that names no Moment still opens its chat with the two users' latest reply.
  const canHaveOpening = namedMomentId !== null || status.kind === 'received' || status.kind === 'pending';
  const { opening } = useSparkOpening(canHaveOpening ? { userId, momentId: namedMomentId } : null);
  const momentId = opening?.moment.id ?? namedMomentId;

  return (
    <>
      {momentId !== null && <ProfileOpening userId={userId} momentId={momentId} opening={opening} />}
      <ProfileMoments userId={userId} exceptMomentId={momentId} />
    </>
  );
}

interface ProfileMomentSectionProps {
  target: SparkTarget;
  status: SparkStatus;
}

/** The Moments on a profile. The one that led to the profile comes first. */
export function ProfileMomentSection({ target, status }: ProfileMomentSectionProps) {
  const { userId, source, momentId } = target;
  if (status.kind === 'self') return momentId ? <OpenedOwnMoment momentId={momentId} /> : null;
  if (source === 'moment') return <ProfileMoments userId={userId} openedMomentId={momentId} />;
  return <MomentsWithOpening target={target} status={status} />;
}
