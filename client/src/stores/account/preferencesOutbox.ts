import { preferencesSchema, type Preferences } from '@nearlight/common';
import { doc, setDoc } from 'firebase/firestore';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import { getUserId } from '../../core/authStore';
import { getBackend } from '../../core/backend';
import { createOutbox } from '../../core/outbox';
import { useSessionStore } from './sessionStore';

export function getPreferencesPath(userId: string): string {
  return `users/${userId}/preferences/app`;
}

/** The changes that no snapshot has contained yet. The listener's first snapshot can predate an acknowledged write. */
const useUnconfirmedStore = createAccountStore<Partial<Preferences>>({
  name: 'unconfirmedPreferences',
  initialState: {},
});

// Firestore's own queue of offline writes does not survive a restart.
export const preferencesOutbox = createOutbox({
  name: 'preferencesOutbox',
  payloadSchema: z.partialRecord(preferencesSchema.keyof(), z.union([z.string(), z.boolean(), z.null()])),
  send: ({ payload }) => setDoc(doc(getBackend().firestore, getPreferencesPath(getUserId())), payload, { merge: true }),
  onRejected({ id }) {
    preferencesOutbox.remove(id);
    useUnconfirmedStore.setState({}, true);
  },
});

/** Applies `change` at once, and saves it on the server when there is a connection. */
export function updatePreferences(change: Partial<Preferences>): void {
  useSessionStore.setState(({ preferences }) => ({ preferences: { ...preferences, ...change } }));
  useUnconfirmedStore.setState(change);
  preferencesOutbox.enqueue(change);
}

/** Stores the listener's preferences, overlaid with the changes that they do not contain yet. */
export function storePreferences(storedPreferences: Preferences | null): void {
  const storedValues: Record<string, unknown> = { ...storedPreferences };
  const unconfirmedChanges = Object.fromEntries(
    Object.entries(useUnconfirmedStore.getState()).filter(([key, value]) => storedValues[key] !== value),
  );
  useUnconfirmedStore.setState(unconfirmedChanges, true);
  const queuedChanges = preferencesOutbox.useStore.getState().entries.map(({ payload }) => payload);
  const preferences = preferencesSchema.parse(Object.assign(storedValues, unconfirmedChanges, ...queuedChanges));
  useSessionStore.setState({ preferences });
}
