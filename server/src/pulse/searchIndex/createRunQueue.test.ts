import { createRunQueue } from './createRunQueue';

/** Starts a run that ends when the test calls `finishRun`, with the result of `getResult`. */
async function startHeldRun(getResult: () => string) {
  const { enqueueRun } = createRunQueue<string>();
  let finishRun: () => void;
  let firstResult: Promise<string>;
  await new Promise<void>((notifyStarted) => {
    firstResult = enqueueRun('key', async () => {
      notifyStarted();
      await new Promise<void>((resolve) => (finishRun = resolve));
      return getResult();
    });
  });
  return { enqueueRun, finishRun, firstResult };
}

it('gives the callers that arrive during a run the result of one later run', async () => {
  const { enqueueRun, finishRun, firstResult } = await startHeldRun(() => 'first');
  const results = [firstResult, enqueueRun('key', async () => 'second'), enqueueRun('key', async () => 'third')];

  finishRun();

  expect(await Promise.all(results)).toEqual(['first', 'second', 'second']);
});

it('executes the next run after a failed one', async () => {
  const { enqueueRun, finishRun } = await startHeldRun(() => {
    throw new Error('Failed by the test.');
  });
  const result = enqueueRun('key', async () => 'second');

  finishRun();

  expect(await result).toBe('second');
});

it('does not delay the run of another key', async () => {
  const { enqueueRun } = await startHeldRun(() => 'first');

  expect(await enqueueRun('otherKey', async () => 'other')).toBe('other');
});
