import { callApi } from '../../core/callApi';
import { storeProfileCards } from '../../stores/profile/profileCardStore';
import { useSplitStore } from '../../stores/split/splitStore';

/** Replaces the unlocked users with the first page. */
export async function loadSplitUnlocks(): Promise<void> {
  const { cards, nextCursor } = await callApi('listSplitUnlocks', { cursor: null });
  storeProfileCards(cards);
  useSplitStore.setState({ unlockedCards: cards, unlocksCursor: nextCursor });
}

export async function loadEarlierSplitUnlocks(cursor: number): Promise<void> {
  const { cards, nextCursor } = await callApi('listSplitUnlocks', { cursor });
  const { unlockedCards, unlocksCursor } = useSplitStore.getState();
  // The first page has replaced the list meanwhile, so this page would leave a gap.
  if (unlocksCursor !== cursor) return;
  storeProfileCards(cards);
  useSplitStore.setState({ unlockedCards: [...unlockedCards, ...cards], unlocksCursor: nextCursor });
}
