import { useTranslation } from 'react-i18next';
import { openSafetySheet, type SafetyTarget } from '../../stores/moderation/safetySheetStore';
import { IconButton, type IconButtonProps } from '../shared/IconButton';

interface SafetyButtonProps extends Pick<IconButtonProps, 'variant' | 'className'> {
  target: SafetyTarget;
  /** Undefined for a user without a card, as in a paused chat. */
  name: string | undefined;
}

/** The "…" button that opens the report and block sheet. */
export function SafetyButton({ target, name, variant = 'plain', className }: SafetyButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('moderation.openMenu', { name: name ?? t('moderation.unknownName') })}
      variant={variant}
      className={className}
      onPress={() => openSafetySheet(target, name)}
    />
  );
}
