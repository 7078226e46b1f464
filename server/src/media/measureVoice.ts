import { ApiError, MAX_VOICE_DURATION_MS, SECOND_MS } from '@nearlight/common';
import { createFile, MP4BoxBuffer, type Track } from 'mp4box';

/** An encoder pads the last frame, and a recorder stops slightly after it is told to. */
const DURATION_TOLERANCE_MS = SECOND_MS;

function readTracks(upload: Buffer): Track[] {
  try {
    const file = createFile();
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(upload).buffer, 0));
    file.flush();
    return file.getInfo().tracks ?? [];
  } catch {
    // mp4box throws on some malformed boxes and ignores others.
    return [];
  }
}

/** Checks that `upload` is an MP4 file with one audio track, and returns the total duration of its samples. */
export function measureVoice(upload: Buffer): { durationMs: number } {
  const [track, ...otherTracks] = upload.toString('latin1', 4, 8) === 'ftyp' ? readTracks(upload) : [];
  const durationMs = track ? Math.round((track.samples_duration / track.timescale) * SECOND_MS) : 0;
  if (!track?.audio || otherTracks.length > 0 || !(durationMs > 0)) {
    throw new ApiError('mediaInvalid', 'The upload is not an MP4 file with exactly one audio track.');
  }
  if (durationMs > MAX_VOICE_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new ApiError('voiceTooLong', `The recording has durationMs=${durationMs}; at most ${MAX_VOICE_DURATION_MS}.`);
  }
  return { durationMs: Math.min(durationMs, MAX_VOICE_DURATION_MS) };
}
