import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLaterVisit } from '../../hooks/auth/useIsLaterVisit';
import { usePasskeyRegistration } from '../../hooks/auth/usePasskeyAction';
import { useAreDatingQuestionsDue } from '../../hooks/profile/useAreDatingQuestionsDue';
import { usePromptVisibility } from '../../hooks/shared/usePromptVisibility';
import { arePasskeysSupported, passkeyList } from '../../services/auth/passkeys';
import { closePasskeyOffer, usePasskeyOfferStore } from '../../stores/auth/passkeyOfferStore';
import { Button, FieldError, Illustration, Note, Sheet, Text } from '../shared';

/** Offers a passkey once, to an account that has none, on a later visit than the one that began with the sign-in. */
export function PasskeyOfferSheet() {
  const { t } = useTranslation();
  const isLaterVisit = useIsLaterVisit();
  const isOfferClosed = usePasskeyOfferStore((state) => state.isOfferClosed);
  const hasNoPasskey = passkeyList.useStore(({ items, syncedAt }) => syncedAt !== null && items.length === 0);
  // One prompt a visit is enough.
  const [hasOtherPrompt] = useState(useAreDatingQuestionsDue());
  const canOffer = isLaterVisit && !isOfferClosed && !hasOtherPrompt && arePasskeysSupported();
  const { isVisible, postpone } = usePromptVisibility(canOffer && hasNoPasskey);
  const { run, isPending, errorText } = usePasskeyRegistration();

  // After a failure, the offer waits for the next launch.
  useEffect(() => {
    if (canOffer) void passkeyList.refresh(null);
  }, [canOffer]);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closePasskeyOffer}
      onInterrupt={postpone}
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
