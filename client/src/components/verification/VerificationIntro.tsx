import { useTranslation } from 'react-i18next';
import { getServices } from '../../services/services';
import { ListRow, RowGroup } from '../shared';
import { HeadFigure } from './HeadFigure';
import { VerificationHero } from './VerificationHero';
import { VerificationTips } from './VerificationTips';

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
      <VerificationTips />
      <RowGroup>
        <ListRow
          icon="sync-outline"
          title={t('verification.intro.poses.title')}
          subtitle={t(hasDepthScanner ? 'verification.intro.poses.depth' : 'verification.intro.poses.selfie')}
        />
        <ListRow icon="trash-outline" {...t('verification.intro.deletion', { returnObjects: true })} />
      </RowGroup>
    </>
  );
}
