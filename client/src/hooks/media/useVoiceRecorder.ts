import { MAX_VOICE_DURATION_MS } from '@nearlight/common';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { RecordingPresets, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  acquireRecordingFocus,
  configureAudioSession,
  deactivateAudioSession,
} from '../../services/media/audioSession';
import { unsentFiles } from '../../services/media/mediaFiles';
import { releasePlayer, usePlaybackStore } from '../../services/media/voicePlayer';
import { convertMetering, createWaveform } from '../../services/media/waveform';
import { getServices } from '../../services/services';
import type { Recording } from '../../stores/chat/draftStore';
import { createFileName } from '../../stores/media/mediaCacheStore';
import { useIsForeground } from '../shared/useDevice';

const METERING_INTERVAL_MS = 100;
const MIN_DURATION_MS = 500;

/** Mono AAC at 48 kbit/s: 60 s take 360 KB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/mp4' },
};

interface RecorderCallbacks {
  /** Receives null for a recording that was cancelled or is too short to hold a word. */
  onEnd: (recording: Recording | null) => void;
  onError: (error: unknown) => void;
}

/**
 * Records from mount until `stop` or `cancel`. The time limit, a phone call, leaving the screen and leaving the app
 * all stop it and keep what was recorded. The microphone permission must have been granted.
 */
export function useVoiceRecorder({ onEnd, onError }: RecorderCallbacks) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  // The screen can lock after 30 seconds without a touch, which would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [progress, setProgress] = useState<{ durationMs: number; levels: number[] }>({ durationMs: 0, levels: [] });
  const startRef = useRef<Promise<void>>(null);
  const isEndingRef = useRef(false);

  async function saveRecording(uri: string): Promise<Recording> {
    const fileName = createFileName(randomUUID(), 'voice');
    await unsentFiles.write(fileName, await getServices().fileSystem.readTemporaryFile(uri));
    const durationMs = Math.min(Math.round(progress.durationMs) + METERING_INTERVAL_MS, MAX_VOICE_DURATION_MS);
    return { fileName, durationMs, waveform: createWaveform(progress.levels) };
  }

  async function endRecording(shouldKeep: boolean): Promise<void> {
    if (isEndingRef.current) return;
    isEndingRef.current = true;
    try {
      await startRef.current;
      await recorder.stop();
      const { uri } = recorder;
      const recording = uri && shouldKeep && progress.durationMs >= MIN_DURATION_MS ? await saveRecording(uri) : null;
      if (uri) getServices().fileSystem.deleteTemporaryFile(uri);
      onEnd(recording);
    } catch (error) {
      onError(error);
    }
  }

  const sampleRecorder = useEffectEvent(() => {
    if (isEndingRef.current) return;
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    // The system pauses the recorder for a phone call.
    const wasInterrupted = !isRecording && progress.levels.length > 0;
    if (wasInterrupted || durationMillis >= MAX_VOICE_DURATION_MS) void endRecording(true);
    else if (isRecording) {
      setProgress(({ levels }) => ({ durationMs: durationMillis, levels: [...levels, convertMetering(metering)] }));
    }
  });
  const stopRecording = useEffectEvent(() => void endRecording(true));

  useEffect(() => {
    let fileUri: string | null = null;
    let releaseFocus: (() => void) | undefined;

    async function startRecording() {
      releasePlayer();
      await configureAudioSession('recording');
      await recorder.prepareToRecordAsync();
      fileUri = recorder.uri;
      // Throws if the recorder was released by an unmount, so the focus is never acquired after the cleanup.
      recorder.record();
      releaseFocus = acquireRecordingFocus();
    }
    startRef.current = startRecording();
    // endRecording awaits the same promise, and reports its failure.
    startRef.current.catch(() => stopRecording());
    const timer = setInterval(() => sampleRecorder(), METERING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      releaseFocus?.();
      // Playing a voice message ends the recording, and takes over the session.
      if (usePlaybackStore.getState().activeId === null) deactivateAudioSession();
      // The chat can end during a recording. The recorder is then already released, and leaves its file.
      if (fileUri && !isEndingRef.current) getServices().fileSystem.deleteTemporaryFile(fileUri);
    };
  }, [recorder]);

  // Timers do not run in the background, so this cannot wait for the next sample.
  const hasStarted = progress.levels.length > 0;
  useEffect(() => {
    if (hasStarted && !(isFocused && isForeground)) stopRecording();
  }, [hasStarted, isFocused, isForeground]);

  usePreventRemove(true, ({ data }) => void endRecording(true).then(() => navigation.dispatch(data.action)));

  return { ...progress, stop: () => void endRecording(true), cancel: () => void endRecording(false) };
}
