import { idSchema, timestampSchema } from '@nearlight/common';
import * as z from 'zod';
import { create } from 'zustand';
import { getNow } from '../../core/clock';
import { readSavedState, writeSavedState } from '../../core/savedState';

const STORAGE_KEY = 'nearlight/pendingSignIn';

const pendingSignInSchema = z.object({ email: z.string(), requesterId: idSchema, expiresAt: timestampSchema });

type PendingSignIn = z.infer<typeof pendingSignInSchema>;

/** The code that was mailed and not yet entered. Saved, because the system can end the app while the mail is read. */
export const usePendingSignInStore = create<{ pendingSignIn: PendingSignIn | null }>(() => ({ pendingSignIn: null }));

export function savePendingSignIn(pendingSignIn: PendingSignIn | null): Promise<void> {
  usePendingSignInStore.setState({ pendingSignIn });
  return writeSavedState(STORAGE_KEY, pendingSignIn);
}

/** Deletes the saved address once its code has expired. */
export async function restorePendingSignIn(): Promise<void> {
  const pendingSignIn = await readSavedState(STORAGE_KEY, pendingSignInSchema.nullable());
  if (pendingSignIn !== null && pendingSignIn.expiresAt <= getNow()) await savePendingSignIn(null);
  else usePendingSignInStore.setState({ pendingSignIn });
}
