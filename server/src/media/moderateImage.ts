import type { ModerationResult } from '../moderation/moderateText';
import type { ImageScores } from './classifyImage';

const BLOCKED_EXPLICIT_SCORE = 0.9;
const PENDING_EXPLICIT_SCORE = 0.4;
const PENDING_SUGGESTIVE_SCORE = 0.8;

/** Blocks only near-certain explicit content. A flagged image is sent behind a warning, and a moderator sees it. */
export function evaluateImageScores({ hentai, porn, sexy }: ImageScores): ModerationResult {
  const explicitScore = hentai + porn;
  if (explicitScore >= BLOCKED_EXPLICIT_SCORE) return 'blocked';
  const isFlagged = explicitScore >= PENDING_EXPLICIT_SCORE || explicitScore + sexy >= PENDING_SUGGESTIVE_SCORE;
  return isFlagged ? 'pending' : 'ok';
}

export async function moderateImage(image: Buffer): Promise<ModerationResult> {
  // Imported on use, so that no other function loads TensorFlow at cold start.
  const { classifyImage } = await import('./classifyImage');
  return evaluateImageScores(await classifyImage(image));
}
