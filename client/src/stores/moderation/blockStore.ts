import { blockSchema, timestampSchema, type Block } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

interface BlockState {
  /** Newest first. Null until the first load. */
  blocks: Block[] | null;
  savedAt: number | null;
}

export const useBlockStore = createAccountStore<BlockState>({
  name: 'blocks',
  initialState: { blocks: null, savedAt: null },
  schema: z.object({ blocks: z.array(blockSchema).nullable(), savedAt: timestampSchema.nullable() }),
});
