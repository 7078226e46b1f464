import { areImagesUnlocked, validateText, type Chat, type ProfileCard } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRejectionText } from '../../core/errorText';
import { sendDraftRecording, sendDraftText } from '../../services/chat/composerActions';
import { selectDraft, updateDraft, useDraftStore, type Recording } from '../../stores/chat/draftStore';
import { AttachImageButton } from '../media/AttachImageButton';
import { RecordButton } from '../media/RecordButton';
import { VoicePreview } from '../media/VoicePreview';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { FieldError, IconButton, useBottomBarLayout, useBottomInset } from '../shared';
import { MessageInput } from './MessageInput';

export function Composer({ chat, card }: { chat: Chat; card: ProfileCard }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const handleLayout = useBottomBarLayout();
  const recipientId = card.userId;
  const address = { chatId: chat.id, recipientId };
  const { text, recording } = useDraftStore((state) => selectDraft(state, recipientId));
  const [isRecording, setIsRecording] = useState(false);
  const textError = validateText(text, 'message');
  const isEmpty = textError?.reason === 'textEmpty';

  function handleRecordingEnd(finishedRecording: Recording | null) {
    updateDraft(recipientId, { recording: finishedRecording });
    setIsRecording(false);
  }

  function renderControls() {
    if (isRecording) return <VoiceRecorder onEnd={handleRecordingEnd} />;
    if (recording !== null) {
      const discardRecording = () => updateDraft(recipientId, { recording: null });
      return (
        <VoicePreview recording={recording} onDiscard={discardRecording} onSend={() => sendDraftRecording(address)} />
      );
    }
    return (
      <>
        <AttachImageButton address={address} recipientName={card.displayName} isUnlocked={areImagesUnlocked(chat)} />
        <MessageInput value={text} onChangeText={(newText) => updateDraft(recipientId, { text: newText })} />
        {isEmpty ? (
          <RecordButton onStart={() => setIsRecording(true)} />
        ) : (
          <IconButton
            icon="arrow-up"
            label={t('chat.composer.send')}
            variant="primary"
            isDisabled={textError !== null}
            onPress={() => sendDraftText(address)}
          />
        )}
      </>
    );
  }

  return (
    <View
      onLayout={handleLayout}
      className="gap-2 border-t border-border bg-surface pl-1.5 pr-4 pt-3"
      style={{ paddingBottom: bottomInset }}
    >
      {textError !== null && !isEmpty && <FieldError message={getRejectionText(textError)} className="ml-3" />}
      <View className="flex-row items-end">{renderControls()}</View>
    </View>
  );
}
