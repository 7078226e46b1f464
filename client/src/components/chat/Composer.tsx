import { areImagesUnlocked, validateText, type Chat } from '@nearlight/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { getRejectionText } from '../../core/errorText';
import { useHasFeature } from '../../hooks/account/useSession';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useRecordingStart } from '../../hooks/media/useRecordingStart';
import { sendDraftRecording, sendDraftText } from '../../services/chat/composerActions';
import { selectDraft, updateDraft, useDraftStore, type Recording } from '../../stores/chat/draftStore';
import { MicrophoneDeniedSheet } from '../media/MicrophoneDeniedSheet';
import { VoicePreview } from '../media/VoicePreview';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { FieldError, IconButton } from '../shared';
import { AttachmentButton } from './AttachmentButton';
import { ConversationFooter } from './ConversationFooter';
import { FirstLines } from './FirstLines';
import { MessageInput } from './MessageInput';
import { DraftQuote } from './Quote';

/** `chat` is undefined offline, for a conversation that this device has not opened before. */
export function Composer({ chat }: { chat: Chat | undefined }) {
  const { t } = useTranslation();
  const { address } = useConversationScope();
  const { recipientId } = address;
  const { text, recording, quotedMessageId } = useDraftStore((state) => selectDraft(state, recipientId));
  const inputRef = useRef<TextInput>(null);
  const canSendVoice = useHasFeature('voiceMessages');
  const [isRecording, setIsRecording] = useState(false);
  const recordingStart = useRecordingStart(() => setIsRecording(true));
  const textError = validateText(text, 'message');
  const isEmpty = textError?.reason === 'textEmpty';

  // A quote that is restored with the draft does not open the keyboard.
  const previousQuoteRef = useRef(quotedMessageId);
  useEffect(() => {
    if (quotedMessageId !== null && quotedMessageId !== previousQuoteRef.current) inputRef.current?.focus();
    previousQuoteRef.current = quotedMessageId;
  }, [quotedMessageId]);

  function handleRecordingEnd(finishedRecording: Recording | null) {
    updateDraft(recipientId, { recording: finishedRecording });
    setIsRecording(false);
  }

  function insertFirstLine(line: string) {
    updateDraft(recipientId, { text: line });
    inputRef.current?.focus();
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
        <AttachmentButton areImagesUnlocked={chat && areImagesUnlocked(chat)} onRecord={recordingStart.start} />
        <MessageInput
          ref={inputRef}
          value={text}
          onChangeText={(newText) => updateDraft(recipientId, { text: newText })}
        />
        {isEmpty && canSendVoice ? (
          <IconButton icon="mic" label={t('media.voice.record')} variant="primary" onPress={recordingStart.start} />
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

  const isDraftEmpty = text === '' && recording === null && quotedMessageId === null && !isRecording;
  return (
    <ConversationFooter>
      {isDraftEmpty && chat !== undefined && <FirstLines chat={chat} onSelect={insertFirstLine} />}
      {quotedMessageId !== null && (
        <DraftQuote messageId={quotedMessageId} onRemove={() => updateDraft(recipientId, { quotedMessageId: null })} />
      )}
      {textError !== null && !isEmpty && <FieldError message={getRejectionText(textError)} className="mx-4" />}
      <View className="flex-row items-end gap-2 px-4">{renderControls()}</View>
      <MicrophoneDeniedSheet isVisible={recordingStart.isDenied} onClose={recordingStart.clearDenial} />
    </ConversationFooter>
  );
}
