import { TEXT_LIMITS, type FeedMoment } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorReason } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { useUser } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/shared/useAction';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { sendReplyDraft } from '../../services/moments/momentActions';
import { setReplyDraft, useMomentDraftStore } from '../../stores/moments/momentsStore';
import { Avatar, Banner, Button, Sheet, Text, TextField } from '../shared';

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
  const send = useAction(async () => {
    await sendReplyDraft(moment.id);
    onClose();
    playHaptic('success');
    showToast(t('moments.reply.sent', { name }), { icon: 'chatbubble' });
  });
  const needsVerification =
    !verified && (moment.author.requiresVerification || hasErrorReason(send.error, 'verificationRequired'));

  function openVerification() {
    onClose();
    navigation.navigate('Verification');
  }

  function getErrorMessage() {
    if (send.error === null) return null;
    return hasErrorReason(send.error, 'sparkCooldown') ? t('moments.reply.cooldown') : getErrorText(send.error);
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
            label={t('moments.reply.send')}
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
    </Sheet>
  );
}
