import type { ChildProcess } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import firebaseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, PROJECT_ID } from '../devApi';
import { ROOT_DIRECTORY, SetupError, startProcess } from './processes';

const LOG_FILE = 'emulators.log';
// The emulator starts a process of about 150 MB for each concurrent call of a function. Its default is 50.
const MAX_CONCURRENT_CALL_COUNT = 4;
const ERROR_LINE_PATTERN = /"severity":"ERROR"|Error:|Failed to/;

const { auth, firestore, functions, eventarc, tasks, hub, logging } = firebaseConfig.emulators;

export const AUXILIARY_EMULATOR_PORTS = {
  firestoreWebSocket: firestore.websocketPort,
  eventarc: eventarc.port,
  tasks: tasks.port,
  hub: hub.port,
  logging: logging.port,
};

/** The CLI takes hosts only from a config file at the project root, so another host needs a generated copy. */
async function prepareConfigFile(host: string): Promise<string> {
  if (host === LOOPBACK_HOST) return 'firebase.dev.json';
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { ...auth, host },
    firestore: { ...firestore, host },
    functions: { ...functions, host },
  };
  await writeFile(path.join(ROOT_DIRECTORY, 'firebase.lan.json'), JSON.stringify({ ...firebaseConfig, emulators }));
  return 'firebase.lan.json';
}

/** Copies the output to LOG_FILE, prints its errors, and resolves when the emulators accept requests. */
function waitUntilReady(child: ChildProcess): Promise<void> {
  const logStream = createWriteStream(path.join(ROOT_DIRECTORY, LOG_FILE));
  return new Promise((resolve, reject) => {
    function handleLine(line: string): void {
      logStream.write(`${line}\n`);
      if (ERROR_LINE_PATTERN.test(line)) console.error(line);
      if (line.includes('Failed to load function'))
        reject(new SetupError(`The functions did not load; see ${LOG_FILE}.`));
      if (line.includes('All emulators ready')) resolve();
    }
    for (const input of [child.stdout, child.stderr]) {
      if (input) createInterface({ input }).on('line', handleLine);
    }
    child.on('exit', () => reject(new SetupError(`The Firebase emulators exited during startup; see ${LOG_FILE}.`)));
  });
}

export async function startFirebaseEmulators(host: string): Promise<ChildProcess> {
  const child = startProcess(
    'firebase',
    [
      'emulators:start',
      `--config=${await prepareConfigFile(host)}`,
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
    ],
    {
      // In its own process group the CLI gets one SIGINT, not two; a second one would skip its clean shutdown.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_CALL_COUNT),
      },
    },
  );
  await waitUntilReady(child);
  return child;
}

async function sendRequest(method: string, port: number, requestPath: string): Promise<void> {
  // The Firestore emulator resets connections that it has declared reusable.
  const headers = { Connection: 'close' };
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${requestPath}`, { method, headers });
  if (!response.ok) throw new Error(`${method} ${requestPath} returned status=${response.status}.`);
  await response.text();
}

/**
 * Drops the documents and listeners of every project. A query scans each document that its project has held or read
 * since the last reset, so deleting documents does not speed it up.
 */
export async function resetFirestoreEmulator(): Promise<void> {
  await sendRequest('PUT', hub.port, '/functions/disableBackgroundTriggers');
  await sendRequest('POST', firestore.port, '/reset');
  // The reset keeps the rules but not the triggers, which this registers again.
  await sendRequest('PUT', hub.port, '/functions/enableBackgroundTriggers');
}
