import { preferencesSchema, type Preferences } from '@nearlight/common';
import { doc, setDoc } from 'firebase/firestore';
import * as z from 'zod';
import { getUserId } from '../../core/authStore';
import { getBackend } from '../../core/backend';
import { createOutbox } from '../../core/outbox';
import { useSessionStore } from './sessionStore';

export function getPreferencesPath(userId: string): string {
  return `users/${userId}/preferences/app`;
}

// Firestore's own queue of offline writes does not survive a restart.
export const preferencesOutbox = createOutbox({
  name: 'preferencesOutbox',
  payloadSchema: z.partialRecord(preferencesSchema.keyof(), z.union([z.string(), z.boolean(), z.null()])),
  send: ({ payload }) => setDoc(doc(getBackend().firestore, getPreferencesPath(getUserId())), payload, { merge: true }),
  onRejected: ({ id }) => preferencesOutbox.remove(id),
});

/** Applies `change` at once, and saves it on the server when there is a connection. */
export function updatePreferences(change: Partial<Preferences>): void {
  useSessionStore.setState(({ preferences }) => ({ preferences: { ...preferences, ...change } }));
  preferencesOutbox.enqueue(change);
}

/** Stores the server's preferences, overlaid with the queued changes. */
export function storePreferences(storedPreferences: Preferences): void {
  const queuedChanges = preferencesOutbox.useStore.getState().entries.map(({ payload }) => payload);
  const preferences = preferencesSchema.parse(Object.assign({}, storedPreferences, ...queuedChanges));
  useSessionStore.setState({ preferences });
}
