import {
  preferencesSchema,
  profileSchema,
  userSchema,
  walletSchema,
  type Preferences,
  type Profile,
  type User,
  type Wallet,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

interface SessionState {
  user: User | null;
  profile: Profile | null;
  wallet: Wallet | null;
  preferences: Preferences;
}

/** The signed-in user's own documents. */
export const useSessionStore = createAccountStore<SessionState>({
  name: 'session',
  initialState: { user: null, profile: null, wallet: null, preferences: preferencesSchema.parse({}) },
  schema: z.object({
    user: userSchema.nullable(),
    profile: profileSchema.nullable(),
    wallet: walletSchema.nullable(),
    preferences: preferencesSchema,
  }),
});
