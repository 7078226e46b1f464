import { useTranslation } from 'react-i18next';
import { getServices } from '../../services/services';
import { ListRow, RowGroup } from '../shared';
import { HeadFigure } from './HeadFigure';
import { VerificationHero } from './VerificationHero';

export function VerificationIntro() {
  const { t } = useTranslation();
  const hasDepthScanner = getServices().depthScanner.isAvailable();

  return (
    <>
      <VerificationHero
        title={t('verification.intro.title')}
        message={t('verification.intro.message')}
        progress={0.25}
        renderContent={(size) => <HeadFigure pose="front" size={size * 0.56} />}
      />
      <RowGroup>
        <ListRow icon="sync-outline" {...t('verification.intro.poses', { returnObjects: true })} />
        {hasDepthScanner && <ListRow icon="cube-outline" {...t('verification.intro.depth', { returnObjects: true })} />}
        <ListRow icon="trash-outline" {...t('verification.intro.deletion', { returnObjects: true })} />
        <ListRow icon="shield-checkmark" tone="info" {...t('verification.intro.badge', { returnObjects: true })} />
      </RowGroup>
    </>
  );
}
