import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import * as z from 'zod';
import { ensureTestBackend } from './backend';
import { ROOT_DIRECTORY, runProcess, runScript } from './processes';

interface Counts {
  passedCount: number;
  failedCount: number;
}

interface Step {
  name: string;
  command: string[];
  /** The JSON report that the command writes to REPORT_DIRECTORY. A step without one counts as one test. */
  report?: { fileName: string; schema: z.ZodType<Counts> };
}

const REPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results');
// More workers only queue at the emulators.
const WORKER_COUNT = Math.min(availableParallelism(), 3);

// Both presets run the same JavaScript, so Android repeats only the acceptance checks, the entries and its own branches.
const ANDROID_TEST_PATTERN = 'acceptance \\d+:|boots the|Android';

const jestReportSchema = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number(), numRuntimeErrorTestSuites: z.number() })
  .transform((report) => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }));

function createJestStep(name: string, projects: string[], extraOptions: string[] = []): Step {
  const fileName = `jest-${name}.json`;
  const options = [`--maxWorkers=${WORKER_COUNT}`, '--json', `--outputFile=${path.join(REPORT_DIRECTORY, fileName)}`];
  return {
    name: `${name} tests`,
    command: ['jest', ...options, ...extraOptions, '--selectProjects', ...projects],
    report: { fileName, schema: jestReportSchema },
  };
}

const STATIC_STEPS: Step[] = ['lint', 'format:check', 'typecheck', 'knip'].map((name) => ({
  name,
  command: ['npm', 'run', '--silent', name],
}));

const EMULATOR_STEPS: Step[] = [
  createJestStep('node', ['common', 'server', 'dev']),
  createJestStep('ios', ['ios']),
  createJestStep('android', ['android'], [`--testNamePattern=${ANDROID_TEST_PATTERN}`]),
  {
    name: 'browser tests',
    command: ['playwright', 'test', '--config=e2e', '--project=flows'],
    report: { fileName: 'playwright.json', schema: playwrightReportSchema },
  },
];

function readCounts({ report }: Step, hasPassed: boolean): Counts {
  const reportPath = report && path.join(REPORT_DIRECTORY, report.fileName);
  if (!reportPath || !existsSync(reportPath))
    return { passedCount: Number(hasPassed), failedCount: Number(!hasPassed) };
  const { passedCount, failedCount } = report.schema.parse(JSON.parse(readFileSync(reportPath, 'utf8')));
  // A runner can also fail outside any test.
  return { passedCount, failedCount: Math.max(failedCount, Number(!hasPassed)) };
}

async function runStep(step: Step): Promise<Counts & { summary: string }> {
  const [command = '', ...commandArguments] = step.command;
  const startTime = Date.now();
  console.log(`Running ${step.name}`);
  const counts = readCounts(step, (await runProcess(command, commandArguments)) === 0);
  const seconds = Math.round((Date.now() - startTime) / 1000);
  return { ...counts, summary: `${counts.failedCount === 0 ? 'ok    ' : 'FAILED'} ${step.name} (${seconds} s)` };
}

runScript(async () => {
  rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(REPORT_DIRECTORY);

  const [results] = await Promise.all([Promise.all(STATIC_STEPS.map(runStep)), ensureTestBackend()]);
  for (const step of EMULATOR_STEPS) results.push(await runStep(step));

  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  console.log(
    ['', ...results.map(({ summary }) => summary), `${passedCount} passed, ${failedCount} failed`].join('\n'),
  );
  return failedCount === 0 ? 0 : 1;
});
