import './environment';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST, PORTS } from '../devApi';
import { startDemo } from '../server/demo/startDemo';
import { devMediaStore } from '../server/FakeMediaStore';
import { startScheduledJobs } from '../server/scheduledJobs';
import { startBackend } from './backend';
import { assertPortsFree, waitForPort } from './prerequisites';
import { registerCleanup, ROOT_DIRECTORY, runScript, startProcess, waitForExit } from './processes';

function printInstructions(isLan: boolean): void {
  const phoneText = isLan
    ? 'scan the QR code to open the development build (docs/phones.md). The emulators and test logins are open to this network.'
    : 'restart with `npm run dev -- --lan`';
  console.log(`
Nearlight is running. Ctrl-C stops everything.

  App       http://localhost:${PORTS.metro} (in a phone-sized window; a second member needs a private one)
  Phone     ${phoneText}
  Admin     http://${LOOPBACK_HOST}:${PORTS.admin}/admin (public pages: /terms, /privacy, /delete-account)
  Dev menu  the tab on the app's right edge: test logins, sign-in codes, location
`);
}

runScript(async () => {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan === true;
  await assertPortsFree({ metro: PORTS.metro, admin: PORTS.admin });

  console.log('Starting the Firebase emulators…');
  const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const { emulators, devServer } = await startBackend({ entry: 'index.ts', host, watch: true });

  // The emulators start empty, so no earlier file is in use.
  await devMediaStore.clear();
  devServer.addEndpoint('setMediaStoreMode', ({ mode }) => devMediaStore.setMode(mode).then(() => null));

  console.log('Loading the demo city…');
  const stopDemo = await startDemo(devServer);
  registerCleanup(async () => stopDemo());
  startScheduledJobs();

  const admin = startProcess(
    'vite',
    [
      'dev/admin',
      '--config=admin/vite.config.ts',
      `--host=${LOOPBACK_HOST}`,
      `--port=${PORTS.admin}`,
      '--logLevel=warn',
    ],
    // Metro reads the keyboard.
    { stdio: ['ignore', 'inherit', 'inherit'], env: { ...process.env, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' } },
  );
  const metro = startProcess(
    'expo',
    ['start', '--dev-client', `--port=${PORTS.metro}`, isLan ? '--lan' : '--localhost'],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    },
  );
  void waitForPort(PORTS.metro).then(() => printInstructions(isLan));

  return Promise.race([emulators, admin, metro].map(waitForExit));
});
