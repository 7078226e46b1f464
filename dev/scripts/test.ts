import './environment';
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

// A worker waits for an emulator about half of the time. More than six only queue there.
const WORKER_COUNT = Math.min(availableParallelism() + 1, 6);
// A worker keeps about 100 MB of each file that it has run, so it restarts at the limit.
const WORKER_OPTIONS = [`--maxWorkers=${WORKER_COUNT}`, '--workerIdleMemoryLimit=1500MB'];

// Both presets run the same JavaScript, so Android repeats only the acceptance checks, the entries and its own branches.
const ANDROID_TEST_PATTERN = /acceptance \d+:|boots the|Android/i;

// The phone tests share a database, whose queries slow down with each test. A reset between shards limits that.
const PHONE_SHARD_COUNT = 3;

const WEB_EXPORT_STEP: Step = {
  name: 'web export',
  command: ['tsx', 'e2e/support/exportWeb.ts'],
  hasLowPriority: true,
};

/** Loads the app and runs no test. With an empty cache, each worker would otherwise compile all of it. */
function compileApp(platform: string): Promise<StepResult> {
  return runStep({
    name: `${platform} compilation`,
    command: ['jest', 'client/src/createApp.test', '--testNamePattern=^$', '--selectProjects', platform],
  });
}

function runPhoneShard(shardNumber: number): Promise<StepResult[]> {
  const shardOption = `--shard=${shardNumber}/${PHONE_SHARD_COUNT}`;
  // Jest loads the app for a file even if it skips each of its tests.
  const androidOptions = [
    ...findPhoneTestFiles(ANDROID_TEST_PATTERN),
    `--testNamePattern=${ANDROID_TEST_PATTERN.source}`,
    '--runInBand',
  ];
  return Promise.all([
    runStep(createJestStep(`ios-${shardNumber}`, ['ios'], [...WORKER_OPTIONS, shardOption])),
    runStep(createJestStep(`android-${shardNumber}`, ['android'], [...androidOptions, shardOption])),
  ]);
}

async function runPhoneTests(): Promise<StepResult[]> {
  const [results] = await Promise.all([Promise.all(['ios', 'android'].map(compileApp)), ensureTestBackend()]);
  for (let shardNumber = 1; shardNumber <= PHONE_SHARD_COUNT; shardNumber += 1) {
    // Emulators that were running already can also hold an earlier run's data at the same seeded positions.
    await resetFirestoreEmulator();
    results.push(...(await runPhoneShard(shardNumber)));
  }
  return results;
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

  const webExport = runStep(WEB_EXPORT_STEP);
  const staticChecks = webExport.then(runStaticChecks);
  const phoneResults = await runPhoneTests();
  await resetFirestoreEmulator();
  // The browser tests need the moderation queue to themselves. Each Node.js test file has its own database.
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
