import { MAX_VOICE_DURATION_MS, SECOND_MS, WAVEFORM_BAR_COUNT } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logError } from '../../core/logError';
import { showToast } from '../../core/toastStore';
import { useVoiceRecorder } from '../../hooks/media/useVoiceRecorder';
import { formatTimer } from '../../locales/format';
import type { Recording } from '../../stores/chat/draftStore';
import { IconButton, Text } from '../shared';
import { Waveform } from './Waveform';

const WARNING_DURATION_MS = MAX_VOICE_DURATION_MS - 10 * SECOND_MS;

/** The composer's controls while it records. Recording starts on mount. */
export function VoiceRecorder({ onEnd }: { onEnd: (recording: Recording | null) => void }) {
  const { t } = useTranslation();
  const { durationMs, levels, stop, cancel } = useVoiceRecorder({
    onEnd,
    onError: (error) => {
      logError('Recording failed.', error);
      showToast(t('media.voice.recordingFailed'), { tone: 'error' });
      onEnd(null);
    },
  });
  const recentLevels = levels.slice(-WAVEFORM_BAR_COUNT);

  return (
    <>
      <IconButton icon="close" label={t('media.voice.cancel')} onPress={cancel} />
      <View
        accessible
        role="timer"
        aria-label={`${t('media.voice.recording')}, ${formatTimer(durationMs)}`}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-full bg-surfaceMuted px-4"
      >
        <View className="h-2.5 w-2.5 rounded-full bg-danger" />
        <Waveform levels={recentLevels} progress={recentLevels.length / WAVEFORM_BAR_COUNT} color="primary" />
        <Text
          variant="caption"
          weight="semibold"
          color={durationMs >= WARNING_DURATION_MS ? 'onDangerContainer' : 'text'}
          className="min-w-[72px] text-right"
        >
          {formatTimer(durationMs)} / {formatTimer(MAX_VOICE_DURATION_MS)}
        </Text>
      </View>
      <IconButton icon="stop" label={t('media.voice.stop')} variant="primary" onPress={stop} />
    </>
  );
}
