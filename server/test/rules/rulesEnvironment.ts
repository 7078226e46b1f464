import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Loads firestore.rules for the tests of one file, and returns factories for client connections. */
export function setUpRules() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The client SDK logs every denied request.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: process.env.GCLOUD_PROJECT,
      firestore: { rules: readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8') },
    });
  });

  afterAll(() => environment.cleanup());

  return {
    connectAs: (user: { id: string }, claims: object = {}) =>
      environment.authenticatedContext(user.id, { firebase: { sign_in_provider: 'custom' }, ...claims }).firestore(),
    connectSignedOut: () => environment.unauthenticatedContext().firestore(),
  };
}
