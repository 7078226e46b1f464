import { TEXT_LIMITS, validateText } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRejectionText } from '../../core/errorText';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useSparkStatus } from '../../hooks/sparks/useSparkFlow';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { getServices } from '../../services/services';
import { getRecipientName } from '../../services/sparks/sparkPresenter';
import { discardSpark, submitSpark } from '../../services/sparks/submitSpark';
import { closeUltraSheet, useSparkOverlayStore } from '../../stores/sparks/sparkOverlayStore';
import { setUltraDraft, useSparksStore } from '../../stores/sparks/sparksStore';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { Button, IconTile, OfflineBanner, Sheet, SheetPresence, Text, TextField } from '../shared';
import { UltraSparkPrice } from './UltraSparkPrice';

function OpenUltraSparkSheet({ target }: { target: SparkTarget }) {
  const { t } = useTranslation();
  const { userId } = target;
  const status = useSparkStatus(userId);
  const ultraBalance = useSparkBalance()?.ultraBalance ?? 0;
  const message = useSparksStore(({ ultraDrafts }) => ultraDrafts[userId] ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const isStoreUnreachable = useIsOffline() && ultraBalance === 0;
  const { billing } = getServices();
  const name = getRecipientName(userId);
  const textError = validateText(message, 'ultraMessage');
  const rejection = status.kind === 'rejected' && status.rejection.field === 'ultraMessage' ? status.rejection : null;
  const error = rejection ?? (hasSubmitted || textError?.reason === 'textTooLong' ? textError : null);

  useEffect(() => {
    if (status.kind === 'queued') closeUltraSheet(userId);
  }, [status.kind, userId]);

  function changeMessage(text: string) {
    setUltraDraft(userId, text);
    if (status.kind === 'rejected' && status.isUltra) discardSpark(userId);
  }

  function submitMessage() {
    setHasSubmitted(true);
    if (textError === null) submitSpark(target, { ultraMessage: message });
  }

  return (
    <Sheet
      isVisible
      title={t('sparks.ultra.title', { name })}
      onClose={() => closeUltraSheet(userId)}
      footer={
        <Button
          label={t(ultraBalance > 0 ? 'sparks.ultra.send' : 'sparks.ultra.continueToStore')}
          icon="star"
          variant={ultraBalance > 0 ? 'premium' : 'premiumSoft'}
          isLocked={ultraBalance === 0}
          isDisabled={isStoreUnreachable}
          isLoading={status.kind === 'sending'}
          onPress={submitMessage}
        />
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon="star" tone="premium" />
        <View className="flex-1 gap-0.5">
          {ultraBalance === 0 && billing !== null ? (
            <UltraSparkPrice billing={billing} />
          ) : (
            <Text variant="label" weight="bold" color="onPremiumContainer">
              {t('sparks.balance.ultraLeft', { count: ultraBalance })}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {t('sparks.ultra.explanation')}
          </Text>
        </View>
      </View>
      {isStoreUnreachable && <OfflineBanner />}
      <TextField
        multiline
        autoFocus
        isLabelHidden
        label={t('sparks.ultra.messageLabel')}
        placeholder={t('sparks.ultra.placeholder')}
        textVariant="quote"
        value={message}
        editable={status.kind !== 'sending'}
        characterLimit={TEXT_LIMITS.ultraMessage.maximum}
        error={error && getRejectionText(error)}
        onChangeText={changeMessage}
      />
    </Sheet>
  );
}

export function UltraSparkSheet() {
  const target = useSparkOverlayStore((state) => state.ultraTarget);
  return <SheetPresence>{target && <OpenUltraSparkSheet key={target.userId} target={target} />}</SheetPresence>;
}
