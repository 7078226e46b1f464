import { sendApiRequest } from '@nearlight/client/src/core/apiClient';
import { startOutboxProcessor, type OutboxState } from '@nearlight/client/src/core/outboxProcessor';
import type { ApiRequest } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';

type OperationName = 'sendMessage' | 'setMessageLiked' | 'sendSpark' | 'syncPurchase';

export type Operation = { [Name in OperationName]: { name: Name; request: ApiRequest<Name> } }[OperationName];

/** The app's outbox processor and API client, over a simulated device storage. */
export function createSimulatedPhone(functionsUrl: string, userId: string) {
  // Only enqueue saves. After a restart, entries that were sent since then are sent again, as after a lost write.
  let savedJson = JSON.stringify({ entries: [] });

  function launchApp() {
    const store = createStore<OutboxState<Operation>>(() => JSON.parse(savedJson));
    const abortController = new AbortController();
    const processor = startOutboxProcessor(store, {
      getOrderKey: ({ name }) => name,
      send: ({ id, payload: { name, request } }) =>
        sendApiRequest(functionsUrl, name, request, { requestId: id, idToken: userId, signal: abortController.signal }),
    });
    return { store, abortController, processor };
  }

  let app = launchApp();

  function stopApp() {
    app.processor.stop();
    app.abortController.abort();
  }

  return {
    stop: stopApp,

    enqueue(payload: Operation): void {
      const entry = { id: randomUUID(), payload, createdAt: Date.now(), failedAttemptCount: 0, rejection: null };
      app.store.setState(({ entries }) => ({ entries: [...entries, entry] }));
      savedJson = JSON.stringify(app.store.getState());
    },

    /** Ends the app in the middle of whatever it is sending, and launches it from the saved state. */
    restart(): void {
      stopApp();
      app = launchApp();
    },

    /** Resolves when at most `maxCount` entries are still to be sent. */
    waitForQueueLength(maxCount: number): Promise<void> {
      return new Promise((resolve) => {
        const unsubscribe = app.store.subscribe(checkLength);
        function checkLength() {
          if (app.store.getState().entries.filter(({ rejection }) => rejection === null).length > maxCount) return;
          unsubscribe();
          resolve();
        }
        checkLength();
      });
    },
  };
}
