import type { WebConfig } from '@nearlight/common';
import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Services } from './services';

export function createFirebaseServices({
  apiKey,
  projectId,
  functionsUrl,
}: Pick<WebConfig, 'apiKey' | 'projectId' | 'functionsUrl'>): Services {
  const app = initializeApp({ apiKey, projectId });
  return {
    // The session ends with the tab, since the computer may be shared.
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}
