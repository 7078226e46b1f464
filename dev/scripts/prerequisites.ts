import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { SetupError } from './processes';

function isOnPath(command: string): boolean {
  return spawnSync('sh', ['-c', `command -v ${command}`]).status === 0;
}

export function assertPrerequisites(): void {
  if (!isOnPath('firebase')) {
    throw new SetupError('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14');
  }
  // macOS has a `java` stub on PATH even without a runtime, so the command is run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the program that listens on it, then try again.`);
    }
  }
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortInUse(port))) await delay(250);
}
