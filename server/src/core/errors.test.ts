import { GrpcStatus } from 'firebase-admin/firestore';
import { convertToApiError, convertToHttpsError } from './errors';

it('maps a contended transaction to a retryable error', () => {
  const error = Object.assign(new Error('Transaction lock timeout.'), { code: GrpcStatus.ABORTED });

  expect(convertToHttpsError(convertToApiError('sendSpark', error))).toMatchObject({
    code: 'unavailable',
    details: { reason: 'serviceUnavailable' },
  });
});

it('keeps the message of an unexpected error from the client', () => {
  expect(convertToApiError('sendSpark', new Error('sam@example.com')).message).toBe('sendSpark failed.');
});
