import { TEXT_LIMITS, type FeedMoment } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorReason } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { useUser } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/shared/useAction';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useSparkStatus } from '../../hooks/sparks/useSparkFlow';
import { formatDuration } from '../../locales/format';
import { sendReplyDraft } from '../../services/moments/sendReplyDraft';
import { submitSpark } from '../../services/sparks/submitSpark';
import { setReplyDraft, useMomentDraftStore } from '../../stores/moments/momentsStore';
import { Avatar, Banner, Button, Sheet, Text, TextField } from '../shared';
import { SparkExplainer } from '../sparks/SparkExplainer';
import { SparkSwitch } from '../sparks/SparkSwitch';

interface ReplySheetProps {
  moment: FeedMoment;
  onClose: () => void;
}

export function ReplySheet({ moment, onClose }: ReplySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = moment.author.displayName;
  const text = useMomentDraftStore((state) => state.replyTexts[moment.id] ?? '');
  // On a short phone, a longer quote would push the field behind the keyboard.
  const quoteLineCount = useWindowSize().isShort ? 1 : 3;
  const { verified } = useUser();
  const sparkStatus = useSparkStatus(moment.authorId);
  const [isSparkSwitchOn, setIsSparkSwitchOn] = useState(false);
  const canSpark = sparkStatus.kind === 'available' || sparkStatus.kind === 'rejected';
  const hasSpark = canSpark && isSparkSwitchOn;
  const send = useAction(async () => {
    const isDraftStored = await sendReplyDraft(moment);
    onClose();
    playHaptic('success');
    showToast(isDraftStored ? t('moments.reply.sent', { name }) : t('errors.replyAlreadySent'), { icon: 'chatbubble' });
    if (hasSpark) submitSpark({ userId: moment.authorId, source: 'moment', band: moment.band, momentId: moment.id });
  });
  const needsVerification =
    !verified && (moment.author.requiresVerification || hasErrorReason(send.error, 'verificationRequired'));

  function openVerification() {
    onClose();
    navigation.navigate('Verification');
  }

  function getErrorMessage() {
    if (send.error === null) return null;
    if (!hasErrorReason(send.error, 'sparkCooldown')) return getErrorText(send.error);
    const { retryAfterMs } = send.error.details;
    return retryAfterMs === undefined
      ? t('moments.reply.indefiniteCooldown', { name })
      : t('moments.reply.cooldown', { name, duration: formatDuration(retryAfterMs) });
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('moments.reply.title', { name })}
      subtitle={t('moments.reply.subtitle')}
      footer={
        needsVerification ? (
          <Button icon="shield-checkmark" label={t('moments.reply.getVerified')} onPress={openVerification} />
        ) : (
          <Button
            icon="paper-plane"
            label={t(hasSpark ? 'sparks.reply.send' : 'moments.reply.send')}
            isLoading={send.isPending}
            isDisabled={text.trim() === '' || hasErrorReason(send.error, 'momentUnavailable')}
            onPress={send.run}
          />
        )
      }
    >
      <View className="flex-row gap-2.5 rounded-button bg-surfaceMuted p-3">
        <Avatar user={moment.author} size={28} />
        <Text weight="serif" numberOfLines={quoteLineCount} className="flex-1 self-center">
          {moment.text}
        </Text>
      </View>
      {needsVerification ? (
        <Banner
          icon="shield-checkmark-outline"
          title={t('moments.reply.verifiedOnlyTitle')}
          message={t('moments.reply.verifiedOnlyMessage', { name })}
        />
      ) : (
        <TextField
          autoFocus
          multiline
          isLabelHidden
          label={t('moments.reply.label')}
          placeholder={t('moments.reply.placeholder')}
          hint={t('moments.reply.hint')}
          characterLimit={TEXT_LIMITS.reply.maximum}
          value={text}
          error={getErrorMessage()}
          onChangeText={(newText) => {
            send.clearError();
            setReplyDraft(moment.id, newText);
          }}
        />
      )}
      {canSpark && !needsVerification && (
        <SparkSwitch recipientName={name} isOn={isSparkSwitchOn} onChange={setIsSparkSwitchOn} />
      )}
      {hasSpark && !needsVerification && <SparkExplainer />}
    </Sheet>
  );
}
