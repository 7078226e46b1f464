import { SessionEndedError } from '../../core/apiErrors';
import { useAuthStore } from '../../core/authStore';

let lastRequest: Promise<unknown> = Promise.resolve();

/**
 * Runs the requests that record presence one at a time. In parallel, an older cell could overwrite a newer one, and
 * one move would count twice against the limit on cell changes.
 */
export function enqueuePresenceRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  const { sessionSignal } = useAuthStore.getState();

  function sendInSameSession() {
    if (sessionSignal?.aborted) throw new SessionEndedError('The account signed out while the request was queued.');
    return sendRequest();
  }

  const request = lastRequest.then(sendInSameSession, sendInSameSession);
  lastRequest = request;
  return request;
}
