import { ApiError, MAX_VOICE_DURATION_MS, SECOND_MS } from '@nearlight/common';
import { createFile, MP4BoxBuffer, type Track } from 'mp4box';

/** An encoder pads the last frame, and a recorder stops slightly after it is told to. */
const DURATION_TOLERANCE_MS = SECOND_MS;

/** 60 s of audio have about 3,000 samples. */
const MAX_SAMPLE_COUNT = 20_000;

/** Where each box type that declares a sample count has it, from the start of the type. */
const SAMPLE_COUNT_OFFSETS = { stsz: 12, trun: 8 };

/** Returns the top-level boxes without the audio data, in which any byte sequence can occur. */
function extractMetadata(upload: Buffer): Buffer {
  const boxes: Buffer[] = [];
  for (let offset = 0; offset + 16 <= upload.length;) {
    const shortSize = upload.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(upload.readBigUInt64BE(offset + 8)) : shortSize;
    const end = size < 8 ? upload.length : offset + size;
    if (upload.toString('latin1', offset + 4, offset + 8) !== 'mdat') boxes.push(upload.subarray(offset, end));
    offset = end;
  }
  return Buffer.concat(boxes);
}

/** mp4box allocates an entry for each declared sample, so a few bytes could exhaust the function's memory. */
function countDeclaredSamples(upload: Buffer): number {
  const metadata = extractMetadata(upload);
  let sampleCount = 0;
  for (const [type, countOffset] of Object.entries(SAMPLE_COUNT_OFFSETS)) {
    for (const { index } of metadata.toString('latin1').matchAll(new RegExp(type, 'g'))) {
      if (index + countOffset + 4 <= metadata.length) sampleCount += metadata.readUInt32BE(index + countOffset);
    }
  }
  return sampleCount;
}

function readTracks(upload: Buffer): Track[] {
  if (upload.toString('latin1', 4, 8) !== 'ftyp' || countDeclaredSamples(upload) > MAX_SAMPLE_COUNT) return [];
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
  const [track, ...otherTracks] = readTracks(upload);
  const durationMs = track ? Math.round((track.samples_duration / track.timescale) * SECOND_MS) : 0;
  if (!track?.audio || otherTracks.length > 0 || !(durationMs > 0)) {
    throw new ApiError('mediaInvalid', 'The upload is not an MP4 file with exactly one audio track.');
  }
  if (durationMs > MAX_VOICE_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new ApiError('voiceTooLong', `The recording has durationMs=${durationMs}; at most ${MAX_VOICE_DURATION_MS}.`);
  }
  return { durationMs: Math.min(durationMs, MAX_VOICE_DURATION_MS) };
}
