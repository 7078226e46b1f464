import './environment';
import type { ChildProcess } from 'node:child_process';
import { LOOPBACK_HOST, PORTS } from '../devApi';
import { startDevServer, type DevServer } from '../server/devServer';
import { addFakeStoreEndpoints } from '../server/fakeStore';
import { takePushes } from '../server/fakePushSender';
import { startMailServer } from '../server/mailServer';
import { getSelfieFrame } from '../server/selfieFrames';
import { addPasskeyEndpoints } from '../server/passkeyEndpoints';
import { AUXILIARY_EMULATOR_PORTS, startFirebaseEmulators } from './firebaseEmulators';
import { bundleFunctions } from './functionsBundle';
import { assertPortsFree, assertPrerequisites, isPortInUse } from './prerequisites';
import { registerCleanup, SetupError } from './processes';

interface BackendOptions {
  entry: 'index.ts' | 'testEntry.ts';
  /** The address on which the emulators and the dev server listen. */
  host: string;
  watch: boolean;
}

/** Starts the Firebase emulators, the SMTP server and the dev server. They stop when the script ends. */
export async function startBackend({ entry, host, watch }: BackendOptions): Promise<{
  emulators: ChildProcess;
  devServer: DevServer;
}> {
  const { metro, admin, adminBuild, webExport, ...backendPorts } = PORTS;
  assertPrerequisites();
  await assertPortsFree({ ...backendPorts, ...AUXILIARY_EMULATOR_PORTS });

  await bundleFunctions(entry, watch);
  const emulators = await startFirebaseEmulators(host);
  const mailServer = await startMailServer();
  registerCleanup(mailServer.stop);
  const devServer = await startDevServer(host);
  registerCleanup(devServer.stop);
  devServer.addEndpoint('listMails', async () => mailServer.listMails());
  addFakeStoreEndpoints(devServer);
  devServer.addEndpoint('takePushes', ({ token }) => takePushes(token));
  devServer.addEndpoint('getSelfieFrame', getSelfieFrame);
  addPasskeyEndpoints(devServer);
  return { emulators, devServer };
}

/** Reuses the backend of `npm run emulators` if it is running. */
export async function ensureTestBackend(): Promise<void> {
  if (!(await isPortInUse(PORTS.devServer))) {
    await startBackend({ entry: 'testEntry.ts', host: LOOPBACK_HOST, watch: false });
  } else if (await isPortInUse(PORTS.admin)) {
    throw new SetupError(
      'Stop `npm run dev` first: the tests need its ports for functions with fixed moderation rules.',
    );
  }
}
