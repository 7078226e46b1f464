import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { ensureTestBackend } from './backend';
import { runScript } from './processes';
import {
  BROWSER_STEP,
  createJestStep,
  createScriptStep,
  findTestFiles,
  REPORT_DIRECTORY,
  runStep,
  type Step,
  type StepResult,
} from './testSteps';

// More workers only queue at the emulators.
const WORKER_COUNT = Math.min(availableParallelism(), 3);
// A worker keeps about 100 MB of each file that it has run, so it restarts at the limit.
const WORKER_OPTIONS = [`--maxWorkers=${WORKER_COUNT}`, '--workerIdleMemoryLimit=1200MB'];

// Both presets run the same JavaScript, so Android repeats only the acceptance checks, the entries and its own branches.
const ANDROID_TEST_PATTERN = /acceptance \d+:|boots the|Android/i;

/** Loads the app and runs no test. With an empty cache, each worker would otherwise compile all of it. */
const COMPILE_STEP: Step = {
  name: 'app compilation',
  command: ['jest', 'client/src/createApp.test', '--testNamePattern=^$', '--selectProjects', 'ios'],
};

const WEB_EXPORT_STEP: Step = { name: 'web export', command: ['tsx', 'e2e/support/exportWeb.ts'] };

/** Names its files, since Jest loads the app for a file even if it skips each of its tests. */
function createAndroidStep(): Step {
  const options = ['--runInBand', `--testNamePattern=${ANDROID_TEST_PATTERN.source}`];
  return createJestStep('android', ['android'], [...findTestFiles('ios', ANDROID_TEST_PATTERN), ...options]);
}

/** The phone and browser tests share a database and its moderation queue, so their steps run one at a time. */
async function runAppTests(backend: Promise<void>, webExport: Promise<StepResult>): Promise<StepResult[]> {
  const [compilation] = await Promise.all([runStep(COMPILE_STEP), backend]);
  return [
    compilation,
    await runStep(createJestStep('ios', ['ios'], WORKER_OPTIONS)),
    await runStep(createAndroidStep()),
    await webExport,
    await runStep(BROWSER_STEP),
  ];
}

async function runOtherSteps(backend: Promise<void>, webExport: Promise<StepResult>): Promise<StepResult[]> {
  const results: StepResult[] = [];
  await webExport;
  for (const name of ['typecheck', 'lint', 'format:check', 'knip']) results.push(await runStep(createScriptStep(name)));
  await backend;
  return [...results, await runStep(createJestStep('node', ['common', 'server', 'dev'], WORKER_OPTIONS))];
}

runScript(async () => {
  rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(REPORT_DIRECTORY);
  // Compilers and React allocate many short-lived objects, which a larger young generation collects less often.
  process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
  // The Firestore emulator's default collector keeps background threads busy.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:+UseSerialGC';

  // Two sequences run at once, so that one uses the CPU while the other waits for an emulator.
  const backend = ensureTestBackend();
  const webExport = runStep(WEB_EXPORT_STEP);
  const results = (await Promise.all([runOtherSteps(backend, webExport), runAppTests(backend, webExport)])).flat();

  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  console.log(
    ['', ...results.map(({ summary }) => summary), `${passedCount} passed, ${failedCount} failed`].join('\n'),
  );
  return failedCount === 0 ? 0 : 1;
});
