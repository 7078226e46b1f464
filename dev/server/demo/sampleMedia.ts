import { WAVEFORM_BAR_COUNT } from '@nearlight/common';
import sharp from 'sharp';

const LAKE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5B6BB5"/><stop offset="1" stop-color="#FBC69A"/></linearGradient>
  <linearGradient id="lake" x2="0" y2="1"><stop stop-color="#E9A98C"/><stop offset="1" stop-color="#27496B"/></linearGradient>
  <rect width="400" height="180" fill="url(#sky)"/><circle cx="260" cy="150" r="30" fill="#FFF1CF"/>
  <path d="M0 180V130l70-45 80 65 50-20 70 40 70-55 60 35v30z" fill="#3C3F6E"/>
  <rect y="180" width="400" height="120" fill="url(#lake)"/><path d="M120 300l55-85h30l15 85z" fill="#3A2A33"/>
</svg>`;

/** A drawn sunrise over a lake, as a JPEG of 4:3. */
export function drawLakeImage(width = 1200): Promise<Buffer> {
  return sharp(Buffer.from(LAKE_SVG), { density: 300 }).resize(width).jpeg().toBuffer();
}

export const SAMPLE_WAVEFORM = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
  Math.round(20 + 75 * Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.37))),
);

/** Alternates between two users. Three texts each unlock images. */
export const SAMPLE_TEXTS = [
  'Is the lake worth a six o’clock alarm?',
  'Ask me again at five past six.',
  'That is not a yes.',
  'It’s a yes with a flask of tea attached.',
  'I’ll need evidence.',
  'This morning, from the jetty:',
];
