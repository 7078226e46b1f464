import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { ROOT_DIRECTORY, startProcess, waitForExit } from './processes';

interface Counts {
  passedCount: number;
  failedCount: number;
}

export interface Step {
  name: string;
  command: string[];
  /** Takes only the CPU time that the other steps leave, so that it cannot make a test time out. */
  hasLowPriority?: boolean;
  /** The JSON report that the command writes. A step without one counts as one test. */
  report?: { filePath: string; schema: z.ZodType<Counts> };
}

export interface StepResult extends Counts {
  summary: string;
}

export const REPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results');

/** Fixes the positions of the phone tests. */
const JEST_SEED = 1;

const jestReportSchema = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number(), numRuntimeErrorTestSuites: z.number() })
  .transform((report) => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }));

export const BROWSER_STEP: Step = {
  name: 'browser tests',
  command: ['playwright', 'test', '--config=e2e', '--project=flows'],
  report: { filePath: path.join(REPORT_DIRECTORY, 'playwright.json'), schema: playwrightReportSchema },
};

export function createScriptStep(name: string): Step {
  return { name, command: ['npm', 'run', '--silent', name], hasLowPriority: true };
}

export function createJestStep(name: string, projects: string[], options: string[]): Step {
  const filePath = path.join(REPORT_DIRECTORY, `jest-${name}.json`);
  return {
    name: `${name} tests`,
    command: [
      'jest',
      '--json',
      `--outputFile=${filePath}`,
      `--seed=${JEST_SEED}`,
      ...options,
      '--selectProjects',
      ...projects,
    ],
    report: { filePath, schema: jestReportSchema },
  };
}

function readReport<Report>(filePath: string, schema: z.ZodType<Report>): Report | null {
  return existsSync(filePath) ? schema.parse(JSON.parse(readFileSync(filePath, 'utf8'))) : null;
}

function readCounts({ report }: Step, hasPassed: boolean): Counts {
  const counts = report && readReport(report.filePath, report.schema);
  if (!counts) return { passedCount: Number(hasPassed), failedCount: Number(!hasPassed) };
  // A runner can also fail outside any test.
  return { ...counts, failedCount: Math.max(counts.failedCount, Number(!hasPassed)) };
}

export async function runStep(step: Step): Promise<StepResult> {
  const [command = '', ...commandArguments] = step.hasLowPriority
    ? ['nice', '-n', '19', ...step.command]
    : step.command;
  const startTime = Date.now();
  console.log(`Running ${step.name}`);
  // Without a terminal the runners print whole lines, so concurrent steps do not overwrite each other's output.
  const child = startProcess(command, commandArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  child.stdout?.pipe(process.stdout);
  child.stderr?.pipe(process.stderr);
  const counts = readCounts(step, (await waitForExit(child)) === 0);
  const seconds = Math.round((Date.now() - startTime) / 1000);
  return { ...counts, summary: `${counts.failedCount === 0 ? 'ok    ' : 'FAILED'} ${step.name} (${seconds} s)` };
}
