import { useTranslation } from 'react-i18next';
import { RestrictedAccount } from '../../components/account/RestrictedAccount';

export function NotEligibleScreen() {
  const { t } = useTranslation();
  return (
    <RestrictedAccount
      illustration="hourglass"
      title={t('account.notEligible.title')}
      message={t('account.notEligible.message')}
    />
  );
}
