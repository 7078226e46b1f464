import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { openAccountStores } from './accountStore';
import { isUserAvailable, markUserUnavailable, useAvailabilityStore } from './availability';
import { createOutbox } from './outbox';
import { countUnsentItems } from './outboxRegistry';
import { createPagedList } from './pagedList';

let pendingRequests, closeStores;

/** Each item is the id of its user. */
const list = createPagedList({
  name: 'momentFeedList',
  itemSchema: z.string(),
  savedCount: 10,
  getKey: (item) => item,
  getUserIds: (item) => [item],
  fetchPage: () => new Promise((resolve, reject) => pendingRequests.push({ resolve, reject })),
});
const outbox = createOutbox({ name: 'testOutbox', payloadSchema: z.string(), send: async () => {} });

const getItems = () => list.useStore.getState().items;

async function sendPage(requestIndex, items, nextCursor = null) {
  pendingRequests[requestIndex].resolve({ items, nextCursor });
  await new Promise((resolve) => setTimeout(resolve));
}

async function loadFirstPage(items, nextCursor = null) {
  void list.refresh('first query');
  await sendPage(0, items, nextCursor);
}

async function reopenWithSavedState(name, state) {
  closeStores();
  await AsyncStorage.setItem(`nearlight/accounts/user/${name}`, JSON.stringify({ formatVersion: 1, state }));
  closeStores = await openAccountStores('user');
}

beforeEach(async () => {
  pendingRequests = [];
  await AsyncStorage.clear();
  closeStores = await openAccountStores('user');
});
afterEach(() => closeStores());

describe('a paged list', () => {
  it('discards the response to a superseded request', async () => {
    void list.refresh('first query');
    void list.refresh('second query');

    await sendPage(1, ['new']);
    await sendPage(0, ['old']);

    expect(getItems()).toEqual(['new']);
  });

  it('drops the items of another query before the response arrives', async () => {
    await loadFirstPage(['a']);

    void list.refresh('second query');

    expect(getItems()).toEqual([]);
  });

  it('appends the next page without repeating an item', async () => {
    await loadFirstPage(['a', 'b'], 'cursor');

    void list.loadMore();
    await sendPage(1, ['b', 'c']);

    expect(getItems()).toEqual(['a', 'b', 'c']);
  });

  it('loads the next page when its end was reached during a refresh', async () => {
    await loadFirstPage(['a'], 'cursor');
    void list.refresh('first query');

    void list.loadMore();
    await sendPage(1, ['a'], 'cursor');

    expect(list.useStore.getState().isLoadingMore).toBe(true);
  });

  it('follows the cursor of an empty page', async () => {
    await loadFirstPage([], 'cursor');

    await sendPage(1, ['a']);

    expect(getItems()).toEqual(['a']);
  });

  it('keeps its items and stores the error when a refresh fails', async () => {
    await loadFirstPage(['a']);
    const error = new Error('No response.');

    const refresh = list.refresh('first query');
    pendingRequests[1].reject(error);
    await refresh;

    expect(list.useStore.getState()).toMatchObject({ items: ['a'], error, isRefreshing: false });
  });

  it('applies a local removal to a response that was in flight', async () => {
    void list.refresh('first query');

    list.removeItems((item) => item === 'a');
    await sendPage(0, ['a', 'b']);

    expect(getItems()).toEqual(['b']);
  });

  it('discards a response that arrives after the account has closed', async () => {
    void list.refresh('first query');

    closeStores();
    await sendPage(0, ['a']);

    expect(getItems()).toEqual([]);
  });
});

describe('an unavailable user', () => {
  it('stays out of a response that was requested before the mark', async () => {
    void list.refresh('first query');

    markUserUnavailable('a');
    await sendPage(0, ['a', 'b']);

    expect(getItems()).toEqual(['b']);
  });

  it('becomes available through a response that was requested after the mark', async () => {
    markUserUnavailable('a');

    await loadFirstPage(['a']);

    expect([getItems(), isUserAvailable('a')]).toEqual([['a'], true]);
  });

  it('stays out of every response while a block is queued', async () => {
    useAvailabilityStore.setState({ queuedBlockIds: ['a'] });

    await loadFirstPage(['a', 'b']);

    expect(getItems()).toEqual(['b']);
  });
});

it('counts the entries of any outbox as unsent by default', () => {
  outbox.enqueue('payload');

  expect(countUnsentItems()).toBe(1);
});

describe('saved state', () => {
  it('keeps the valid outbox entries beside an invalid one', async () => {
    const entry = { id: '1', payload: 'valid', createdAt: 1, failedAttemptCount: 0, refusal: null };

    await reopenWithSavedState('testOutbox', { entries: [{ ...entry, payload: 404 }, entry] });

    expect(outbox.useStore.getState().entries).toMatchObject([{ payload: 'valid', rejection: null }]);
  });

  it('opens a list that 1.1.0 saved inside another store', async () => {
    await reopenWithSavedState('momentFeed', { moments: ['a'], refreshedAt: 5 });

    expect(list.useStore.getState()).toMatchObject({ items: ['a'], syncedAt: 5 });
  });
});
