import { LOOPBACK_HOST } from '../devApi';
import { startBackend } from './backend';
import { runScript, waitForExit } from './processes';

runScript(async () => {
  const { emulators } = await startBackend({ entry: 'testEntry.ts', host: LOOPBACK_HOST, watch: true });
  console.log('The test emulators are ready, and reload when server code changes. Ctrl-C stops them.');
  return waitForExit(emulators);
});
