import { navigationRef } from '@nearlight/client/src/navigation/navigationRef';
import { getServices } from '@nearlight/client/src/services/services';
import { selectLanguage } from '@nearlight/client/src/stores/languageStore';
import { signInWithCustomToken } from 'firebase/auth';
import type { Fakes } from './createDevServices';

/** Lets the browser tests sign in, navigate and control the fakes, through `globalThis.nearlight`. */
export function exposeAutomationHandle(fakes: Fakes): void {
  async function signInWithToken(customToken: string): Promise<void> {
    await signInWithCustomToken(getServices().auth, customToken);
  }
  Object.assign(globalThis, { nearlight: { fakes, navigationRef, selectLanguage, signInWithToken } });
}
