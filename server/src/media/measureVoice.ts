import { ApiError, MAX_VOICE_DURATION_MS, SECOND_MS } from '@nearlight/common';
import { createFile, MP4BoxBuffer, type Track } from 'mp4box';

/** An encoder pads the last frame, and a recorder stops slightly after it is told to. */
const DURATION_TOLERANCE_MS = SECOND_MS;

/** 60 s of audio have about 3,000 samples. */
const MAX_SAMPLE_COUNT = 20_000;

/** Where each box type that declares a sample count has it, from the start of the type. */
const SAMPLE_COUNT_OFFSETS = { stsz: 12, trun: 8 };

/** A recorder writes 4 top-level boxes, or 2 more for each fragment. */
const MAX_BOX_COUNT = 500;
/** 60 s of audio have about 15 KB. mp4box's time grows with the boxes nested in it. */
const MAX_METADATA_BYTE_COUNT = 64_000;

/** Returns the top-level boxes without audio data and padding, or null when there are too many. */
function extractMetadata(upload: Buffer): Buffer | null {
  const boxes: Buffer[] = [];
  for (let offset = 0, boxCount = 0; offset + 16 <= upload.length; boxCount++) {
    if (boxCount === MAX_BOX_COUNT) return null;
    const shortSize = upload.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(upload.readBigUInt64BE(offset + 8)) : shortSize;
    const end = size < 8 ? upload.length : offset + size;
    const type = upload.toString('latin1', offset + 4, offset + 8);
    if (type !== 'mdat' && type !== 'free') boxes.push(upload.subarray(offset, end));
    offset = end;
  }
  return Buffer.concat(boxes);
}

/** mp4box allocates an entry for each declared sample, so a few bytes could exhaust the function's memory. */
function countDeclaredSamples(metadata: Buffer): number {
  let sampleCount = 0;
  for (const [type, countOffset] of Object.entries(SAMPLE_COUNT_OFFSETS)) {
    for (const { index } of metadata.toString('latin1').matchAll(new RegExp(type, 'g'))) {
      if (index + countOffset + 4 <= metadata.length) sampleCount += metadata.readUInt32BE(index + countOffset);
    }
  }
  return sampleCount;
}

function isWithinParsingLimits(upload: Buffer): boolean {
  const metadata = extractMetadata(upload);
  if (metadata === null || metadata.length > MAX_METADATA_BYTE_COUNT) return false;
  return countDeclaredSamples(metadata) <= MAX_SAMPLE_COUNT;
}

function readTracks(upload: Buffer): Track[] {
  if (upload.toString('latin1', 4, 8) !== 'ftyp' || !isWithinParsingLimits(upload)) return [];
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
