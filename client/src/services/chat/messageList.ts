import { MESSAGE_PAGE_SIZE, messageSchema, type Message } from '@nearlight/common';
import { collection, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { create } from 'zustand';
import { getBackend } from '../../core/backend';
import { EMPTY_LIST_STATE, type ListState } from '../../core/listStore';
import { createLiveList } from '../../core/liveList';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { getConversation, storeMessages } from '../../stores/chat/conversationStore';

/** `hasMore` and `loadMore` refer to older messages. */
interface MessageListState extends ListState<Message> {
  /** The sequence that the open excerpt was loaded around. "newest" once an excerpt has been closed. */
  anchor: number | 'newest' | null;
  /** The sequences to show, inclusive. The stored messages have a gap between an excerpt and the newest page. */
  firstSequence: number;
  lastSequence: number;
}

type Pages = ReturnType<typeof createLiveList<Message>>;

/** The pages on both sides of a message that is far from the newest one. */
interface Excerpt {
  anchor: number;
  olderPages: Pages;
  newerPages: Pages;
  stop: Unsubscribe;
}

const FULL_RANGE = { firstSequence: 0, lastSequence: Infinity };

function listPages(excerpt: Excerpt | undefined): Pages[] {
  return excerpt ? [excerpt.olderPages, excerpt.newerPages] : [];
}

function hasResponded({ useStore }: Pages): boolean {
  return !useStore.getState().isRefreshing;
}

function getRange({ anchor, olderPages, newerPages }: Excerpt) {
  const { items, hasMore, syncedAt } = newerPages.useStore.getState();
  return {
    firstSequence: olderPages.useStore.getState().items.at(-1)?.sequence ?? anchor,
    lastSequence: hasMore || syncedAt === null ? (items.at(-1)?.sequence ?? anchor) : Infinity,
  };
}

/** Loads a chat's newest pages, and on request one excerpt, into the conversation store. */
export function createMessageList(chatId: string) {
  const useStore = create<MessageListState>(() => ({ ...EMPTY_LIST_STATE, ...FULL_RANGE, anchor: null }));
  const newestPages = createPages(orderBy('sequence', 'desc'));
  /** The listeners' objects that have been stored. A listener keeps the object of an unchanged message. */
  const appliedMessages = new WeakSet<Message>();
  let excerpt: Excerpt | undefined;
  let loadingExcerpt: Excerpt | undefined;

  function listOpenPages(): Pages[] {
    return [newestPages, ...listPages(excerpt)];
  }

  function storeLoadedMessages(): void {
    const messages = listOpenPages().flatMap((pages) => pages.useStore.getState().items);
    const loadedIds = new Set(messages.map(({ id }) => id));
    const storedIds = new Set(getConversation(chatId)?.messages.map(({ id }) => id));
    // The stored copy of an unchanged message can be newer, through the response to a like or a view.
    const changedMessages = messages.filter((message) => !appliedMessages.has(message) || !storedIds.has(message.id));
    changedMessages.forEach((message) => appliedMessages.add(message));
    // A stored message that is newer than the newest page came with the response to sendMessage.
    const newestSequence = newestPages.useStore.getState().items[0]?.sequence ?? 0;
    storeMessages(chatId, changedMessages, ({ id, sequence }) => loadedIds.has(id) || sequence > newestSequence);
  }

  function updateState(): void {
    if (loadingExcerpt && listPages(loadingExcerpt).every(hasResponded)) {
      excerpt?.stop();
      excerpt = loadingExcerpt;
      loadingExcerpt = undefined;
      storeLoadedMessages();
    }
    const errors = listOpenPages().map((pages) => pages.useStore.getState().error);
    useStore.setState({
      ...(excerpt?.olderPages ?? newestPages).useStore.getState(),
      ...(excerpt && { ...getRange(excerpt), anchor: excerpt.anchor }),
      syncedAt: newestPages.useStore.getState().syncedAt,
      error: errors.find((error) => error !== null) ?? null,
    });
  }

  function createPages(...constraints: QueryConstraint[]): Pages {
    const pages = createLiveList({
      itemSchema: messageSchema,
      pageSize: MESSAGE_PAGE_SIZE,
      createQuery: () => query(collection(getBackend().firestore, 'chats', chatId, 'messages'), ...constraints),
      onSnapshot: storeLoadedMessages,
    });
    pages.useStore.subscribe(updateState);
    return pages;
  }

  function cancelLoading(): void {
    loadingExcerpt?.stop();
    loadingExcerpt = undefined;
  }

  /** Shows the pages around `anchor` once they have loaded. The result cancels that, if they have not yet. */
  function openExcerpt(anchor: number): Unsubscribe {
    cancelLoading();
    const olderPages = createPages(where('sequence', '<', anchor), orderBy('sequence', 'desc'));
    const newerPages = createPages(where('sequence', '>=', anchor), orderBy('sequence'));
    const stop = combineSubscriptions([olderPages.start(), newerPages.start()]);
    loadingExcerpt = { anchor, olderPages, newerPages, stop };
    return cancelLoading;
  }

  /** Returns to the newest pages, which needs no connection. */
  function closeExcerpt(): void {
    cancelLoading();
    if (excerpt === undefined) return;
    excerpt.stop();
    excerpt = undefined;
    storeLoadedMessages();
    useStore.setState({ ...FULL_RANGE, anchor: 'newest' });
    updateState();
  }

  return {
    useStore,
    openExcerpt,
    closeExcerpt,
    start: () => combineSubscriptions([newestPages.start(), closeExcerpt]),
    retry: () => listOpenPages().forEach((pages) => pages.retry()),
    loadMore: () => (excerpt?.olderPages ?? newestPages).loadMore(),
    loadNewer: () => excerpt?.newerPages.loadMore(),
  };
}

export type ChatMessageList = ReturnType<typeof createMessageList>;
