import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/account/useSession';
import { Banner } from '../shared';

interface HiddenProfileBannerProps {
  /** Adds the edit action while no rewrite is pending. */
  onEdit?: () => void;
  className?: string;
}

/** Renders nothing unless a moderator has hidden the signed-in user's profile. */
export function HiddenProfileBanner({ onEdit, className }: HiddenProfileBannerProps) {
  const { t } = useTranslation();
  const { moderationState, isRewritePending } = useProfile();
  if (moderationState !== 'hidden') return null;

  return (
    <Banner
      variant={isRewritePending ? 'info' : 'error'}
      title={t('profile.own.hiddenTitle')}
      message={t(isRewritePending ? 'profile.own.rewritePendingMessage' : 'profile.own.hiddenMessage')}
      action={onEdit && !isRewritePending ? { label: t('profile.edit.title'), onPress: onEdit } : undefined}
      className={className}
    />
  );
}
