import { MINUTE_MS } from '@nearlight/common';
import { onSchedule } from 'firebase-functions/scheduler';
import type { ServerContext } from './context';
import { logError } from './errors';
import type { JobDefinition } from './functionDefinition';

const MAINTENANCE_INTERVAL_MINUTES = 5;
const TIMEOUT_SECONDS = 540;

/** Runs the jobs whose interval ends at `scheduleTime`, all at once. Rejects after the last one if any failed. */
async function runDueJobs(context: ServerContext, jobs: JobDefinition[], scheduleTime: number): Promise<void> {
  const minute = Math.floor(scheduleTime / MINUTE_MS);
  const failedNames: string[] = [];

  async function runJob({ name, run }: JobDefinition): Promise<void> {
    try {
      await run(context);
    } catch (error) {
      logError(name, error);
      failedNames.push(name);
    }
  }

  await Promise.all(jobs.filter(({ intervalMinutes }) => minute % intervalMinutes === 0).map(runJob));
  if (failedNames.length > 0) throw new Error(`Jobs failed: ${failedNames.join(', ')}.`);
}

/**
 * Returns the two scheduled functions that run `jobs`. Cloud Scheduler skips a function's runs while an earlier one
 * lasts, so the jobs with short deadlines do not share a function with the long ones.
 */
export function createJobFunctions(jobs: JobDefinition[], createContext: () => ServerContext) {
  function createJobFunction(schedule: string, groupedJobs: JobDefinition[]) {
    return onSchedule({ schedule, timeoutSeconds: TIMEOUT_SECONDS, maxInstances: 1 }, ({ scheduleTime }) =>
      runDueJobs(createContext(), groupedJobs, Date.parse(scheduleTime)),
    );
  }

  const maintenanceJobs = jobs.filter(({ intervalMinutes }) => intervalMinutes % MAINTENANCE_INTERVAL_MINUTES === 0);
  const frequentJobs = jobs.filter((job) => !maintenanceJobs.includes(job));
  return {
    runFrequentJobs: createJobFunction('* * * * *', frequentJobs),
    runMaintenanceJobs: createJobFunction(`*/${MAINTENANCE_INTERVAL_MINUTES} * * * *`, maintenanceJobs),
  };
}
