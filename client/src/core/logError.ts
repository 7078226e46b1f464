import { isTransientError, SessionEndedError } from './apiErrors';

/** Records a failure that the user cannot act on. `context` must not contain users' text or locations. */
export function logError(context: string, error: unknown): void {
  console.warn(context, error instanceof Error ? `${error.name}: ${error.message}` : error);
}

/** For a background request that is sent again later: a lost connection or a sign-out is no failure. */
export function logUnexpectedError(context: string, error: unknown): void {
  if (!isTransientError(error) && !(error instanceof SessionEndedError)) logError(context, error);
}
