import { useTranslation } from 'react-i18next';
import { useTier } from '../../hooks/account/useSession';
import { openStore } from '../../navigation/openStore';
import { RowGroup, Tag } from '../shared';
import { PlanRow } from './PlanRow';

/** The current plan on the Profile tab. Opens the Store. */
export function StoreLink() {
  const { t } = useTranslation();
  const upgradeTag =
    useTier() === 'free' ? <Tag size="large" tone="premium" label={t('billing.upgrade')} /> : undefined;
  return (
    <RowGroup>
      <PlanRow trailing={upgradeTag} onPress={() => openStore()} />
    </RowGroup>
  );
}
