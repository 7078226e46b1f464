import { createPublicContext } from '../../test/context';
import { defineJob } from './functionDefinition';
import { createJobFunctions } from './jobFunctions';

function createJob(intervalMinutes: number, run = jest.fn(async () => {})) {
  return defineJob(`jobEvery${intervalMinutes}`, { intervalMinutes, run });
}

it.each([2, 3, 10, 15, 60])('runs a job with intervalMinutes=%i at that interval', async (intervalMinutes) => {
  const job = createJob(intervalMinutes);
  const { runFrequentJobs, runMaintenanceJobs } = createJobFunctions([job], createPublicContext);

  for (let minute = 0; minute < 120; minute += 1) {
    const event = { scheduleTime: new Date(Date.UTC(2027, 0, 10, 8, minute)).toISOString() };
    await runFrequentJobs.run(event);
    if (minute % 5 === 0) await runMaintenanceJobs.run(event);
  }

  expect(job.run).toHaveBeenCalledTimes(120 / intervalMinutes);
});

it('runs the other jobs when one fails, and then fails with its name', async () => {
  const failingJob = createJob(10, jest.fn().mockRejectedValue(new Error('Simulated failure.')));
  const otherJob = createJob(60);
  const { runMaintenanceJobs } = createJobFunctions([failingJob, otherJob], createPublicContext);

  await expect(runMaintenanceJobs.run({ scheduleTime: '2027-01-10T08:00:00Z' })).rejects.toThrow('jobEvery10');

  expect(otherJob.run).toHaveBeenCalledTimes(1);
});
