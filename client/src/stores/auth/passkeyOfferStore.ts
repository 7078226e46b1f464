import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

const passkeyOfferSchema = z.object({
  /** True once the user has declined the offer, or has had a passkey, since signing in. */
  isOfferClosed: z.boolean(),
  /** True once the user has seen the tabs since signing in. */
  hasVisited: z.boolean().default(false),
});

export const usePasskeyOfferStore = createAccountStore({
  name: 'passkeys',
  initialState: { isOfferClosed: false, hasVisited: false },
  schema: passkeyOfferSchema,
});

export function closePasskeyOffer(): void {
  usePasskeyOfferStore.setState({ isOfferClosed: true });
}
