import { useTranslation } from 'react-i18next';
import { RestrictedAccount } from '../../components/account/RestrictedAccount';
import { Banner } from '../../components/shared';
import { useUser } from '../../hooks/account/useSession';
import { getServices } from '../../services/services';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { suspensionReason } = useUser();

  return (
    <RestrictedAccount
      isCompact
      illustration="locked"
      title={t('account.suspended.title')}
      message={t('account.suspended.message', { supportEmail: getServices().config.supportEmail })}
    >
      {suspensionReason !== null && (
        <Banner
          variant="error"
          title={t('account.suspended.reason')}
          message={suspensionReason}
          className="mt-3 self-stretch"
        />
      )}
    </RestrictedAccount>
  );
}
