import { useVoicePlayback, type VoiceSource } from '../../hooks/media/useVoicePlayback';
import { MediaBubble, type BubbleOwner } from '../chat/Bubble';
import { VoiceTrack } from './VoiceTrack';

export function VoiceBubble({ source, ...owner }: BubbleOwner & { source: VoiceSource }) {
  const playback = useVoicePlayback(source);
  return (
    <MediaBubble {...owner} label={playback.label} onPress={playback.toggle} className="w-64 py-2.5 pl-2.5 pr-4">
      <VoiceTrack source={source} playback={playback} isOnPrimary={owner.isOwn} />
    </MediaBubble>
  );
}
