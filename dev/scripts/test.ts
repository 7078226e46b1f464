import './environment';
import { clearDatabase } from '@nearlight/server/test/database';
import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { ensureTestBackend } from './backend';
import { findPhoneTestFiles } from './findPhoneTestFiles';
import { resetFirestoreEmulator } from './firebaseEmulators';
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

// The steps overlap, which fills the time that a worker waits for an emulator. More than six only queue there.
const WORKER_COUNT = Math.min(availableParallelism(), 6);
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
  await resetFirestoreEmulator();
}

function runIosShard(shardNumber: 1 | 2): Promise<StepResult> {
  return runStep(createJestStep(`ios-${shardNumber}`, ['ios'], [...WORKER_OPTIONS, `--shard=${shardNumber}/2`]));
}

function runAndroidTests(): Promise<StepResult> {
  // Jest loads the app for a file even if it skips each of its tests.
  const filePaths = findPhoneTestFiles(ANDROID_TEST_PATTERN);
  const options = ['--runInBand', `--testNamePattern=${ANDROID_TEST_PATTERN.source}`];
  return runStep(createJestStep('android', ['android'], [...filePaths, ...options]));
}

/** The browser tests need the moderation queue to themselves, and leave users at random positions. */
async function runBrowserTests(): Promise<StepResult> {
  const result = await runStep(BROWSER_STEP);
  await clearDatabase();
  return result;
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
  const compilation = runStep(COMPILE_STEP);
  const webExport = runStep(WEB_EXPORT_STEP);
  const staticChecks = webExport.then(runStaticChecks);
  const firstResults = await Promise.all([
    compilation,
    webExport,
    backend.then(runAndroidTests),
    Promise.all([backend, compilation]).then(() => runIosShard(1)),
  ]);

  // The phone and browser tests share a database, which slows down with each test. A second reset would save less
  // than the restart of the functions and the workers costs.
  await resetFirestoreEmulator();

  const browserTests = runBrowserTests();
  const secondResults = await Promise.all([
    // Each of these files has its own database.
    runStep(createJestStep('node', ['common', 'server', 'dev'], WORKER_OPTIONS)),
    browserTests,
    browserTests.then(() => runIosShard(2)),
    staticChecks,
  ]);

  const results = [...firstResults, ...secondResults].flat();
  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  const total = `${passedCount} passed, ${failedCount} failed in ${Math.round(process.uptime())} s`;
  console.log(['', ...results.map(({ summary }) => summary), total].join('\n'));
  return failedCount === 0 ? 0 : 1;
});
