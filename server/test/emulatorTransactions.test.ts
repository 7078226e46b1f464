import { GrpcStatus } from 'firebase-admin/firestore';
import { database } from './database';

it.each([
  ['Transaction is invalid or closed.', 2],
  ['The document is too large.', 1],
])('after the invalid argument "%s", a transaction has run %d times', async (message, expectedRunCount) => {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  const updateFunction = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(null);

  await Promise.allSettled([database.runTransaction(updateFunction)]);

  expect(updateFunction).toHaveBeenCalledTimes(expectedRunCount);
});
