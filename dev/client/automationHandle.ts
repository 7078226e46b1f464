import { navigationRef } from '@nearlight/client/src/navigation/navigationRef';
import { getServices, setServices } from '@nearlight/client/src/services/services';
import { receivedSparkList } from '@nearlight/client/src/services/sparks/sparkLists';
import { selectLanguage } from '@nearlight/client/src/stores/account/languageStore';
import { signInWithCustomToken } from 'firebase/auth';
import { setFontScale } from './browserFontScale';
import type { Fakes } from './createDevServices';

/** Lets the browser tests sign in, navigate and control the fakes, through `globalThis.nearlight`. */
export function exposeAutomationHandle(fakes: Fakes): void {
  async function signInWithToken(customToken: string): Promise<void> {
    await signInWithCustomToken(getServices().auth, customToken);
  }
  // States that neither the fakes nor the emulators produce on demand.
  const overrides = {
    removeBilling: () => setServices({ ...getServices(), billing: null }),
    setReceivedSparksState: receivedSparkList.useStore.setState,
  };
  Object.assign(globalThis, {
    nearlight: { fakes, navigationRef, overrides, selectLanguage, setFontScale, signInWithToken },
  });
}
