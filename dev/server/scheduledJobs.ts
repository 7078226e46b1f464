import { MINUTE_MS } from '@nearlight/common';
import { createServerContext } from '@nearlight/server/src/core/context';
import { functionDefinitions } from '@nearlight/server/src/functionDefinitions';
import { createDevAdapters } from './createDevAdapters';

/** Runs each scheduled job on a timer. The Functions emulator runs none without the Pub/Sub emulator. */
export function startScheduledJobs(): void {
  const adapters = createDevAdapters();
  for (const job of functionDefinitions.filter((definition) => definition.kind === 'job')) {
    setInterval(() => {
      job.run(createServerContext(adapters, Date.now())).catch((error) => console.error(`${job.name} failed:`, error));
    }, job.intervalMinutes * MINUTE_MS);
  }
}
