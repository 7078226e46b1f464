import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** A problem that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

type CleanupStep = () => Promise<unknown>;

const cleanupSteps: CleanupStep[] = [];
let isExiting = false;

/** Steps run in reverse order of registration. */
export function registerCleanup(step: CleanupStep): void {
  cleanupSteps.unshift(step);
}

export async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (const step of cleanupSteps) await step().catch(console.error);
  process.exit(exitCode);
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Starts a child process that is interrupted when the script ends. */
export function startProcess(command: string, commandArguments: string[], options: SpawnOptions = {}): ChildProcess {
  if (isExiting) throw new SetupError(`The script is exiting; command=${command} was not started.`);
  const child = spawn(command, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  registerCleanup(() => {
    child.kill('SIGINT');
    return waitForExit(child);
  });
  return child;
}

export function runProcess(command: string, commandArguments: string[], options?: SpawnOptions): Promise<number> {
  return waitForExit(startProcess(command, commandArguments, options));
}

/** Exits with the code that `main` returns. Cleans up first, after an error or a signal too. */
export function runScript(main: () => Promise<number>): void {
  function handleError(error: unknown): void {
    if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
    void exitAfterCleanup(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitAfterCleanup(130));
  process.on('uncaughtException', handleError);
  main().then(exitAfterCleanup, handleError);
}
