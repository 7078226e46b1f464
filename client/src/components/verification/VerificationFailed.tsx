import type { VerificationFailure } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { Icon, Note } from '../shared';
import { VerificationHero } from './VerificationHero';
import { VerificationTips } from './VerificationTips';

const FAILURE_ICONS: Record<VerificationFailure, IconName> = {
  noFace: 'scan-outline',
  multipleFaces: 'people-outline',
  faceTooSmall: 'expand-outline',
  tooDark: 'moon-outline',
  blurred: 'water-outline',
  wrongPose: 'sync-outline',
  noDepthRelief: 'cube-outline',
  interrupted: 'hourglass-outline',
};

export function VerificationFailed({ failure }: { failure: VerificationFailure }) {
  const { t } = useTranslation();
  return (
    <>
      <VerificationHero
        {...t(`verification.failures.${failure}`, { returnObjects: true })}
        progress={0}
        renderContent={(size) => <Icon name={FAILURE_ICONS[failure]} size={size * 0.38} color="onHero" />}
      />
      <VerificationTips />
      <Note icon="trash-outline" text={t('verification.tips.deletion')} />
    </>
  );
}
