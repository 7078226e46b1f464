import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { storedNameSchema } from '../text';
import { DAY_MS } from '../time';

export const MAX_BLOCK_COUNT = 2000;
export const UNMATCH_DURATION_MS = 30 * DAY_MS;

/** blocks/{blockerId}_{blockedId}. Read by the blocker. */
export const blockSchema = z.object({
  blockerId: idSchema,
  /** It never changes, even if the block passes to a later account of the same address. */
  blockedId: idSchema,
  /** The name at the time of the block. Null once the user is suspended or deleted, or has hidden from the blocker. */
  blockedName: storedNameSchema.nullable(),
  createdAt: timestampSchema,
});

export type Block = z.infer<typeof blockSchema>;

export function formatBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}
