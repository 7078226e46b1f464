import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logUnexpectedError } from '../../core/logError';
import { selectIsSheetOpen, useSheetStore } from '../../core/sheetStore';
import { usePasskeyRegistration } from '../../hooks/auth/usePasskeyAction';
import { useRefreshOnFocus } from '../../hooks/shared/useRefreshOnFocus';
import { arePasskeysSupported, loadPasskeys } from '../../services/auth/passkeys';
import { closePasskeyOffer, usePasskeyStore } from '../../stores/auth/passkeyStore';
import { Button, FieldError, Illustration, Note, Sheet, Text } from '../shared';

function OpenOffer() {
  const { t } = useTranslation();
  const hasNoPasskey = usePasskeyStore(({ passkeys }) => passkeys?.length === 0);
  const { run, isPending, errorText } = usePasskeyRegistration();

  // The list can arrive while another sheet is open, and iOS never presents a modal that is mounted beside one.
  const isSheetOpen = useSheetStore(selectIsSheetOpen);
  const [isVisible, setIsVisible] = useState(false);
  if (!isVisible && hasNoPasskey && !isSheetOpen) setIsVisible(true);

  useRefreshOnFocus(
    useCallback(
      () => void loadPasskeys().catch((error) => logUnexpectedError('The passkeys did not load.', error)),
      [],
    ),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closePasskeyOffer}
      title={t('auth.passkeys.offerTitle')}
      footer={
        <>
          {errorText !== null && <FieldError message={errorText} />}
          <Button label={t('auth.passkeys.add')} icon="finger-print" isLoading={isPending} onPress={run} />
          <Button label={t('auth.passkeys.notNow')} variant="ghost" onPress={closePasskeyOffer} />
        </>
      }
    >
      <View className="items-center">
        <Illustration name="passkey" width={180} />
      </View>
      <Text color="textMuted">{t('auth.passkeys.explanation')}</Text>
      <Note icon="shield-checkmark-outline" text={t('auth.passkeys.privacyNote')} />
    </Sheet>
  );
}

/** Offers a passkey once after a sign-in, to an account that has none. */
export function PasskeyOfferSheet() {
  const isOfferClosed = usePasskeyStore((state) => state.isOfferClosed);
  return !isOfferClosed && arePasskeysSupported() ? <OpenOffer /> : null;
}
