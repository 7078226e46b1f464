import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useVoicePlayback } from '../../hooks/media/useVoicePlayback';
import { unsentFiles } from '../../services/media/mediaFiles';
import { stopPlayback } from '../../services/media/voicePlayer';
import type { Recording } from '../../stores/chat/draftStore';
import { IconButton } from '../shared';
import { VoiceTrack } from './VoiceTrack';

interface VoicePreviewProps {
  recording: Recording;
  onDiscard: () => void;
  onSend: () => void;
}

/** The composer's controls for a finished recording. */
export function VoicePreview({ recording, onDiscard, onSend }: VoicePreviewProps) {
  const { t } = useTranslation();
  const source = { ...recording, id: recording.fileName, getUri: () => unsentFiles.getUri(recording.fileName) };
  const playback = useVoicePlayback(source);

  function closePreview(action: () => void) {
    stopPlayback();
    action();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={t('media.voice.discard')} onPress={() => closePreview(onDiscard)} />
      <Pressable
        role="button"
        aria-label={playback.label}
        onPress={() => playback.toggle()}
        className="min-h-11 flex-1 justify-center rounded-full bg-surfaceMuted pl-1 pr-4 active:opacity-70"
      >
        <VoiceTrack source={source} playback={playback} />
      </Pressable>
      <IconButton
        icon="arrow-up"
        label={t('media.voice.send')}
        variant="primary"
        onPress={() => closePreview(onSend)}
      />
    </>
  );
}
