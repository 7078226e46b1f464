interface Run<Result> {
  promise: Promise<Result>;
  hasStarted: boolean;
}

/**
 * Creates a queue that executes one run at a time for each key. Callers share the run that has not started yet, so the
 * result is never older than the call, and any number of concurrent callers cause at most two runs.
 */
export function createRunQueue<Result>() {
  const lastRuns = new Map<string, Run<Result>>();

  function enqueueRun(key: string, operation: () => Promise<Result>): Promise<Result> {
    const previousRun = lastRuns.get(key);
    if (previousRun?.hasStarted === false) return previousRun.promise;

    async function executeRun(): Promise<Result> {
      await Promise.allSettled([previousRun?.promise]);
      run.hasStarted = true;
      try {
        return await operation();
      } finally {
        if (lastRuns.get(key) === run) lastRuns.delete(key);
      }
    }

    const run = { promise: executeRun(), hasStarted: false };
    lastRuns.set(key, run);
    return run.promise;
  }

  return { enqueueRun, hasRun: (key: string) => lastRuns.has(key) };
}
