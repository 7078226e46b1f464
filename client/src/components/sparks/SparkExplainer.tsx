import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSparkExplained } from '../../hooks/sparks/useIsSparkExplained';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { useSparksStore } from '../../stores/sparks/sparksStore';
import { Banner } from '../shared';

interface SparkExplainerProps {
  /** True where it shows without scrolling. Only such an explainer counts as read. */
  isInitiallyVisible?: boolean;
  className?: string;
}

/** Says what a Spark is, until one has been read. The one that was read stays until it unmounts. */
export function SparkExplainer({ isInitiallyVisible = false, className }: SparkExplainerProps) {
  const { t } = useTranslation();
  const [isDue] = useState(!useIsSparkExplained());
  const wasExplainerShown = useSparksStore((state) => state.wasExplainerShown);
  // A push or a link can cover a screen before its content has loaded.
  const isFocused = useIsFocused();
  const count = useSparkBalance()?.dailyRemaining;

  useEffect(() => {
    if (isDue && isInitiallyVisible && isFocused) useSparksStore.setState({ wasExplainerShown: true });
  }, [isDue, isInitiallyVisible, isFocused]);

  if (!isDue || (wasExplainerShown && !isInitiallyVisible)) return null;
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
