import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSparkExplained } from '../../hooks/sparks/useIsSparkExplained';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { useSparksStore } from '../../stores/sparks/sparksStore';
import { Banner } from '../shared';

/** Says what a Spark is. Only the first one that mounts renders, and it stays until it unmounts. */
export function SparkExplainer({ className }: { className?: string }) {
  const { t } = useTranslation();
  const [isShown] = useState(!useIsSparkExplained());
  const count = useSparkBalance()?.dailyRemaining;

  useEffect(() => {
    if (isShown) useSparksStore.setState({ wasExplainerShown: true });
  }, [isShown]);

  if (!isShown) return null;
  const sentences = [t('sparks.explainer.message'), count ? t('sparks.explainer.allowance', { count }) : null];
  return (
    <Banner
      icon="flash"
      title={t('sparks.explainer.title')}
      message={sentences.filter(Boolean).join(' ')}
      className={className}
    />
  );
}
