import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('shared.cancel')}
            variant="ghost"
            isDisabled={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
    </Sheet>
  );
}
