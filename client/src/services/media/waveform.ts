import { WAVEFORM_BAR_COUNT } from '@nearlight/common';

/** Speech lies between this level and 0 dBFS. */
const SILENCE_DECIBELS = -50;

/** Converts a recorder's metering value to a level from 0 to 100. */
export function convertMetering(decibels = SILENCE_DECIBELS): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)));
}

/** Resamples the levels of a whole recording to WAVEFORM_BAR_COUNT peaks. */
export function createWaveform(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    Math.max(0, ...levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
}
