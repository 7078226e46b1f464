import { createAccountStore } from '../../core/accountStore';

interface SplitState {
  /** The user picked from the first pair, while the pick is being shown. */
  pickedId: string | null;
  /** Includes picks that the server has not confirmed yet. */
  pickCounts: Record<string, number>;
}

export const useSplitStore = createAccountStore<SplitState>({
  name: 'split',
  initialState: { pickedId: null, pickCounts: {} },
});
