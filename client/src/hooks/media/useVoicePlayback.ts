import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { formatTimer } from '../../locales/format';
import { togglePlayback, usePlaybackStore } from '../../services/media/voicePlayer';
import { useAction } from '../shared/useAction';

export interface VoiceSource {
  id: string;
  durationMs: number;
  waveform: number[];
  getUri: () => Promise<string | null>;
}

export function useVoicePlayback({ id, durationMs, getUri }: VoiceSource) {
  const { t } = useTranslation();
  // Null for every voice message but the loaded one, so that only that one renders during playback.
  const playback = usePlaybackStore(useShallow((state) => (state.activeId === id ? state : null)));
  const toggle = useAction(() => togglePlayback(id, getUri));
  const isPlaying = playback?.isPlaying ?? false;

  return {
    isPlaying,
    isLoading: toggle.isPending,
    hasFailed: toggle.error !== null || (playback?.hasFailed ?? false),
    positionMs: playback?.positionMs ?? 0,
    label: isPlaying ? t('media.voice.pause') : t('media.voice.play', { duration: formatTimer(durationMs) }),
    toggle: toggle.run,
  };
}
