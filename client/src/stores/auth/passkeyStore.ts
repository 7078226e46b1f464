import { passkeySchema, timestampSchema, type Passkey } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import { getNow } from '../../core/clock';

interface PasskeyState {
  /** Null until the list has loaded. */
  passkeys: Passkey[] | null;
  savedAt: number | null;
  /** True once the user has declined the offer, or has had a passkey, since signing in. */
  isOfferClosed: boolean;
}

export const usePasskeyStore = createAccountStore<PasskeyState>({
  name: 'passkeys',
  initialState: { passkeys: null, savedAt: null, isOfferClosed: false },
  schema: z.object({
    passkeys: z.array(passkeySchema).nullable(),
    savedAt: timestampSchema.nullable(),
    isOfferClosed: z.boolean(),
  }),
});

export function updatePasskeys(update: (passkeys: Passkey[]) => Passkey[]): void {
  usePasskeyStore.setState((state) => {
    const passkeys = update(state.passkeys ?? []);
    return { passkeys, savedAt: getNow(), isOfferClosed: state.isOfferClosed || passkeys.length > 0 };
  });
}

export function closePasskeyOffer(): void {
  usePasskeyStore.setState({ isOfferClosed: true });
}
