import { useTranslation } from 'react-i18next';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { IconButton, LargeHeader } from '../shared';
import { SparksButton } from '../sparks/SparksButton';

function InvisibleButton() {
  const { t } = useTranslation();
  const { value: isInvisible, pendingChange, setValue } = usePaidSetting('invisible');
  return (
    <IconButton
      icon={isInvisible ? 'eye-off' : 'eye-outline'}
      label={t(isInvisible ? 'pulse.invisible.turnOff' : 'pulse.invisible.turnOn')}
      variant={isInvisible ? 'onHeroSelected' : 'onHero'}
      isDisabled={pendingChange !== null}
      onPress={() => setValue(!isInvisible)}
    />
  );
}

export function PulseHeader({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation();
  return (
    <LargeHeader
      isOnHero
      title={t('core.tabs.Pulse')}
      subtitle={subtitle}
      actions={
        <>
          <InvisibleButton />
          <SparksButton variant="onHero" />
          <NotificationsButton variant="onHero" />
        </>
      }
    />
  );
}
