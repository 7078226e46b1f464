import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { useVoicePlayback, VoiceSource } from '../../hooks/media/useVoicePlayback';
import { useColors } from '../../hooks/shared/useColors';
import { formatTimer } from '../../locales/format';
import { Icon, Text } from '../shared';
import { Waveform } from './Waveform';

interface VoiceTrackProps {
  source: VoiceSource;
  playback: ReturnType<typeof useVoicePlayback>;
  isOnPrimary?: boolean;
}

/** The content of a control that plays a voice message: its state, waveform and time. */
export function VoiceTrack({ source, playback, isOnPrimary = false }: VoiceTrackProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isPlaying, isLoading, hasFailed, positionMs } = playback;
  const iconColor = isOnPrimary ? 'primary' : 'onPrimary';
  const textColor = isOnPrimary ? 'onPrimary' : 'textMuted';
  const idleIcon = hasFailed ? 'refresh' : 'play';

  return (
    <View className="flex-row items-center gap-2.5">
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${isOnPrimary ? 'bg-onPrimary' : 'bg-primary'}`}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden size="small" color={colors[iconColor]} />
        ) : (
          <Icon name={isPlaying ? 'pause' : idleIcon} size={17} color={iconColor} />
        )}
      </View>
      {hasFailed ? (
        <Text variant="caption" color={textColor} className="flex-1">
          {t('media.voice.playFailed')}
        </Text>
      ) : (
        <Waveform
          levels={source.waveform}
          progress={positionMs > 0 ? positionMs / source.durationMs : 1}
          color={isOnPrimary ? 'onPrimary' : 'primary'}
        />
      )}
      <Text variant="caption" weight="semibold" color={textColor} className="min-w-8 text-right">
        {formatTimer(positionMs > 0 ? positionMs : source.durationMs)}
      </Text>
    </View>
  );
}
