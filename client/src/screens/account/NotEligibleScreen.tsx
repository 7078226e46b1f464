import { useTranslation } from 'react-i18next';
import { RestrictedAccount } from '../../components/account/RestrictedAccount';
import { useUser } from '../../hooks/account/useSession';

export function NotEligibleScreen() {
  const { t } = useTranslation();
  const { isBirthDateProvisional } = useUser();
  return (
    <RestrictedAccount
      illustration="hourglass"
      title={t('account.notEligible.title')}
      message={t(isBirthDateProvisional ? 'account.notEligible.provisionalMessage' : 'account.notEligible.message')}
    />
  );
}
