import { createAssertion, createCredential } from '@nearlight/server/test/softwareAuthenticator';
import { PORTS } from '../devApi';
import type { DevServer } from './devServer';

/** Does the cryptography of FakePasskeyClient. */
export function addPasskeyEndpoints(devServer: DevServer): void {
  const overrides = { origin: `http://localhost:${PORTS.metro}` };
  devServer.addEndpoint('createPasskeyCredential', async (options) => createCredential(options, overrides));
  devServer.addEndpoint('createPasskeyAssertion', async ({ options, credential }) =>
    createAssertion(options, credential, overrides),
  );
}
