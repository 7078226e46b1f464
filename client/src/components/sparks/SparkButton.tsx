import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/shared/useNow';
import { useSparkFlow } from '../../hooks/sparks/useSparkFlow';
import { formatDuration } from '../../locales/format';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { Button, Tag } from '../shared';

/** The pill for a list row. It shows a tag with the reason when no Spark can be sent. */
export function SparkButton({ target, variant }: { target: SparkTarget; variant?: 'secondary' }) {
  const { t } = useTranslation();
  const { status, action } = useSparkFlow(target);
  const now = useNow();

  switch (status.kind) {
    case 'self':
      return null;
    case 'unavailable':
      return <Tag size="large" icon="eye-off-outline" label={t('sparks.tag.unavailable')} />;
    case 'verificationRequired':
      return <Tag size="large" icon="shield-checkmark-outline" label={t('sparks.tag.verifiedOnly')} />;
    case 'cooldown': {
      const label =
        status.endsAt === Infinity
          ? t('sparks.tag.indefiniteCooldown')
          : t('sparks.tag.cooldown', { duration: formatDuration(status.endsAt - now) });
      return <Tag size="large" icon="hourglass-outline" label={label} />;
    }
    case 'available':
      return (
        <Button size="small" {...action} variant={variant ?? action.variant} label={t('sparks.action.sendShort')} />
      );
    default:
      return <Button size="small" {...action} />;
  }
}
