import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeBatch } from 'firebase/firestore';
import * as z from 'zod';
import { openAccountStores } from './core/accountStore';
import { useAuthStore } from './core/authStore';
import { fetchAvailableCards, isUserAvailable, markUserUnavailable } from './core/availability';
import { setBackend } from './core/backend';
import { callApi } from './core/callApi';
import { useDeviceStore } from './core/deviceStore';
import { createLiveList } from './core/liveList';
import { startPageListeners } from './core/pageListeners';
import { createMessageList } from './services/chat/messageList';
import {
  markAllNotificationsSeen,
  notificationList,
  startNotificationLists,
} from './services/notifications/notificationList';
import { getConversation, storeChat, updateMessage } from './stores/chat/conversationStore';

jest.mock('firebase/firestore', () => ({
  collection() {},
  doc() {},
  orderBy() {},
  query() {},
  where() {},
  writeBatch: jest.fn(() => ({ update: jest.fn(), commit: async () => {} })),
}));
jest.mock('./core/callApi', () => ({ callApi: jest.fn() }));
jest.mock('./core/pageListeners', () => ({
  startPageListeners: jest.fn(() => ({ stop() {}, addNextPage: jest.fn() })),
}));

let cleanupSteps;

/** Delivers a snapshot to the list that was started last. */
function emitSnapshot(items, hasMore = false) {
  startPageListeners.mock.lastCall[0].onItems(items, hasMore);
}

beforeEach(async () => {
  setBackend({});
  useAuthStore.setState({ userId: 'user' });
  await AsyncStorage.clear();
  cleanupSteps = [await openAccountStores('user')];
});
afterEach(() => cleanupSteps.reverse().forEach((step) => step()));

describe('an item that a response has removed from a live list', () => {
  function startListAndRemoveItem() {
    const list = createLiveList({ itemSchema: z.string(), pageSize: 10, createQuery() {} });
    cleanupSteps.push(list.start());
    emitSnapshot(['a']);
    list.removeItems((item) => item === 'a');
    return () => list.useStore.getState().items;
  }

  it('stays out of a snapshot that predates the response', () => {
    const getItems = startListAndRemoveItem();

    emitSnapshot(['a', 'b']);

    expect(getItems()).toEqual(['b']);
  });

  it('can return after a snapshot has confirmed the removal', () => {
    const getItems = startListAndRemoveItem();
    emitSnapshot([]);

    emitSnapshot(['a']);

    expect(getItems()).toEqual(['a']);
  });
});

it("loads a live list's next page when its end was reached before the first snapshot", () => {
  const list = createLiveList({ itemSchema: z.string(), pageSize: 1, createQuery() {} });
  cleanupSteps.push(list.start());
  list.loadMore();

  emitSnapshot(['a'], true);

  expect(startPageListeners.mock.results.at(-1).value.addNextPage).toHaveBeenCalledTimes(1);
});

it('keeps a confirmed like when a snapshot changes only another message', () => {
  const message = { id: 'first', chatId: 'chat', sequence: 1, likedById: null };
  storeChat({ id: 'chat' });
  cleanupSteps.push(createMessageList('chat').start());
  emitSnapshot([message]);
  updateMessage(message, { likedById: 'user' });

  emitSnapshot([{ ...message, id: 'second', sequence: 2 }, message]);

  expect(getConversation('chat').messages).toMatchObject([{ likedById: 'user' }, { likedById: null }]);
});

it('keeps a user available when a response from before their return arrives last', async () => {
  let resolveStaleResponse;
  callApi.mockReturnValueOnce(new Promise((resolve) => (resolveStaleResponse = resolve)));
  callApi.mockResolvedValueOnce({ cards: [{ userId: 'mira' }] });
  markUserUnavailable('mira');
  const staleFetch = fetchAvailableCards(['mira']);
  await fetchAvailableCards(['mira']);

  resolveStaleResponse({ cards: [] });
  await staleFetch;

  expect(isUserAvailable('mira')).toBe(true);
});

it('writes the seen flags when their snapshot precedes the end of the offline state', () => {
  const notification = { id: 'notification', kind: 'momentHidden', seen: false, createdAt: 1 };
  cleanupSteps.push(startNotificationLists());
  useDeviceStore.setState({ isServerReachable: false });
  notificationList.useStore.setState({ items: [notification] });
  markAllNotificationsSeen();
  emitSnapshot([notification]);

  useDeviceStore.setState({ isServerReachable: true });

  expect(writeBatch.mock.results.at(-1).value.update).toHaveBeenCalledWith(undefined, { seen: true });
});
