import './environment';
import { clearDatabase } from '@nearlight/server/test/database';
import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { ensureTestBackend } from './backend';
import { findPhoneTestFiles } from './findPhoneTestFiles';
import { runScript } from './processes';
import {
  BROWSER_STEP,
  createJestStep,
  createScriptStep,
  REPORT_DIRECTORY,
  runStep,
  type Step,
  type StepResult,
} from './testSteps';

// A worker waits for an emulator about half of the time. More than six only queue there.
const WORKER_COUNT = Math.min(availableParallelism() + 1, 6);
// A worker keeps about 100 MB of each file that it has run, so it restarts at the limit.
const WORKER_OPTIONS = [`--maxWorkers=${WORKER_COUNT}`, '--workerIdleMemoryLimit=1500MB'];

// Both presets run the same JavaScript, so Android repeats only the acceptance checks, the entries and its own branches.
const ANDROID_TEST_PATTERN = /acceptance \d+:|boots the|Android/i;

/** Loads the app and runs no test. With an empty cache, each worker would otherwise compile all of it. */
const COMPILE_STEP: Step = {
  name: 'app compilation',
  command: ['jest', 'client/src/createApp.test', '--testNamePattern=^$', '--selectProjects', 'ios'],
};

const WEB_EXPORT_STEP: Step = { name: 'web export', command: ['tsx', 'e2e/support/exportWeb.ts'] };

async function startEmptyBackend(): Promise<void> {
  await ensureTestBackend();
  // Emulators that were running already can hold an earlier run's data at the same seeded positions.
  await clearDatabase();
}

async function runIosTests(backend: Promise<void>): Promise<StepResult[]> {
  const [compilation] = await Promise.all([runStep(COMPILE_STEP), backend]);
  return [compilation, await runStep(createJestStep('ios', ['ios'], WORKER_OPTIONS))];
}

async function runAndroidTests(backend: Promise<void>): Promise<StepResult> {
  // Jest loads the app for a file even if it skips each of its tests.
  const filePaths = findPhoneTestFiles(ANDROID_TEST_PATTERN);
  const options = ['--runInBand', `--testNamePattern=${ANDROID_TEST_PATTERN.source}`];
  await backend;
  return runStep(createJestStep('android', ['android'], [...filePaths, ...options]));
}

async function runStaticChecks(): Promise<StepResult[]> {
  const results: StepResult[] = [];
  for (const name of ['typecheck', 'lint', 'format:check', 'knip']) results.push(await runStep(createScriptStep(name)));
  return results;
}

runScript(async () => {
  rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(REPORT_DIRECTORY);
  // Compilers and React allocate many short-lived objects, which a larger young generation collects less often.
  process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
  // The JVM's optimizing compiler and default collector keep background threads of the Firestore emulator busy.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:+UseSerialGC -XX:TieredStopAtLevel=1';

  const backend = startEmptyBackend();
  const webExport = runStep(WEB_EXPORT_STEP);
  const staticChecks = webExport.then(runStaticChecks);
  const phoneResults = await Promise.all([runIosTests(backend), runAndroidTests(backend)]);
  // The browser tests need the moderation queue to themselves. Each worker of the Node.js tests has its own database.
  const otherResults = await Promise.all([
    webExport.then(() => runStep(BROWSER_STEP)),
    runStep(createJestStep('node', ['common', 'server', 'dev'], WORKER_OPTIONS)),
    webExport,
    staticChecks,
  ]);

  const results = [...phoneResults, ...otherResults].flat();
  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  const total = `${passedCount} passed, ${failedCount} failed in ${Math.round(process.uptime())} s`;
  console.log(['', ...results.map(({ summary }) => summary), total].join('\n'));
  return failedCount === 0 ? 0 : 1;
});
