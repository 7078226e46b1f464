import { MAX_CARDS_PER_REQUEST, timestampSchema, type ProfileCard } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore, removeUserFromStores } from './accountStore';
import { callApi } from './callApi';
import { getNow } from './clock';
import { createRequestBatcher } from './createRequestBatcher';
import { logUnexpectedError } from './logError';

const MAX_SAVED_MARK_COUNT = 500;

/** `isBlocked` is true for the signed-in user's own block or unmatch. The server never names another cause. */
const markSchema = z.object({ markedAt: timestampSchema, isBlocked: z.boolean() });

interface AvailabilityState {
  /** By the id of each unavailable user. */
  marks: Record<string, z.infer<typeof markSchema>>;
  /** The users whose block is in the outbox. The server still serves them. */
  queuedBlockIds: string[];
}

export const useAvailabilityStore = createAccountStore<AvailabilityState>({
  name: 'availability',
  initialState: { marks: {}, queuedBlockIds: [] },
  schema: z.object({ marks: z.record(z.string(), markSchema) }),
  selectSavedState: ({ marks }) => ({ marks: Object.fromEntries(Object.entries(marks).slice(-MAX_SAVED_MARK_COUNT)) }),
});

export function isUserBlocked(userId: string, state = useAvailabilityStore.getState()): boolean {
  return state.queuedBlockIds.includes(userId) || state.marks[userId]?.isBlocked === true;
}

export function isUserAvailable(userId: string, state = useAvailabilityStore.getState()): boolean {
  return state.marks[userId] === undefined && !isUserBlocked(userId, state);
}

/** Removes the user from every list, store and saved copy, until a later response contains them. */
export function markUserUnavailable(userId: string, { isBlocked = isUserBlocked(userId) } = {}): void {
  useAvailabilityStore.setState(({ marks }) => ({ marks: { ...marks, [userId]: { markedAt: getNow(), isBlocked } } }));
  removeUserFromStores(userId, isBlocked);
}

/** Runs `sendRequest`, and marks the users in its response as available. A mark that is newer than the request stays. */
export async function trackAvailability<Response>(
  sendRequest: () => Promise<Response>,
  getUserIds: (response: Response) => string[],
): Promise<Response> {
  const marksAtRequest = useAvailabilityStore.getState().marks;
  const response = await sendRequest();
  const { marks, queuedBlockIds } = useAvailabilityStore.getState();
  const availableIds = getUserIds(response).filter(
    (userId) => userId in marks && marks[userId] === marksAtRequest[userId] && !queuedBlockIds.includes(userId),
  );
  if (availableIds.length > 0) {
    const remainingMarks = Object.entries(marks).filter(([userId]) => !availableIds.includes(userId));
    useAvailabilityStore.setState({ marks: Object.fromEntries(remainingMarks) });
  }
  return response;
}

/** Resolves to the cards of the available users, and marks the others. */
export async function fetchAvailableCards(userIds: string[]): Promise<ProfileCard[]> {
  const getCardIds = (response: { cards: ProfileCard[] }) => response.cards.map(({ userId }) => userId);
  // A user who returns during the request does so through another response, which can be newer than this one.
  const availableIdsAtRequest = userIds.filter((userId) => isUserAvailable(userId));
  const { cards } = await trackAvailability(() => callApi('getProfileCards', { userIds }), getCardIds);
  for (const userId of availableIdsAtRequest) {
    if (isUserAvailable(userId) && !getCardIds({ cards }).includes(userId)) markUserUnavailable(userId);
  }
  return cards.filter(({ userId }) => isUserAvailable(userId));
}

/** Asks the server whether the user is available now. Calls in one tick share a request. */
export const { refetchKey: checkAvailability } = createRequestBatcher(MAX_CARDS_PER_REQUEST, async (userIds) => {
  await fetchAvailableCards(userIds).catch((error) => logUnexpectedError('The availability check failed.', error));
});
