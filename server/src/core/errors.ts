import { ApiError, errorDetailsSchema, type ErrorReason } from '@nearlight/common';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

const TRANSIENT_GRPC_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
];

const transientErrorSchema = z.object({ code: z.literal(TRANSIENT_GRPC_STATUSES) });

const CODES_BY_REASON: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  serviceUnavailable: 'unavailable',
  internal: 'internal',
};

/** Logs the type, code and stack frames of `error`. Its message is left out: it can quote a cell, an address or text. */
export function logError(operationName: string, error: unknown): void {
  const errorDetails =
    error instanceof Error
      ? {
          errorName: error.name,
          errorCode: 'code' in error ? error.code : null,
          stackFrames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
        }
      : {};
  logger.error(`${operationName} failed.`, errorDetails);
}

/** Maps the first validation issue to its own reason if it has one, as text limits do, else to `invalidRequest`. */
export function createValidationError({ issues: [issue] }: z.ZodError): ApiError {
  const field = issue?.path.join('.').slice(0, 100);
  const { reason, ...details } = errorDetailsSchema
    .catch({ reason: 'invalidRequest' })
    .parse(issue?.code === 'custom' ? issue.params : undefined);
  return new ApiError(reason, `Request field "${field}" is invalid: ${issue?.code}.`, { ...details, field });
}

export function convertToApiError(functionName: string, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { data: transientError } = transientErrorSchema.safeParse(error);
  if (transientError !== undefined) {
    logger.warn(`${functionName} failed with a transient Firestore error.`, { errorCode: transientError.code });
    return new ApiError(
      'serviceUnavailable',
      `${functionName} failed with a transient Firestore error; retry the request.`,
    );
  }
  logError(functionName, error);
  return new ApiError('internal', `${functionName} failed.`);
}

export function convertToHttpsError({ reason, message, details }: ApiError): HttpsError {
  return new HttpsError(CODES_BY_REASON[reason] ?? 'failed-precondition', message, { reason, ...details });
}
