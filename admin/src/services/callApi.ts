import {
  ApiError,
  errorDetailsSchema,
  getEndpointPath,
  SECOND_MS,
  type ApiRequest,
  type ApiResponse,
  type EndpointName,
} from '@nearlight/common';
import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';
import { getServices } from './services';

const TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects with an ApiError when the server rejects the request. Repeating a call with the same `requestId` is safe. */
export async function callApi<Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  requestId: string = crypto.randomUUID(),
): Promise<ApiResponse<Name>> {
  const { functions, functionsUrl } = getServices();
  const url = `${functionsUrl}/${getEndpointPath(name)}`;
  const callFunction = httpsCallableFromURL<object, ApiResponse<Name>>(functions, url, { timeout: TIMEOUT_MS });
  try {
    return (await callFunction({ ...request, requestId })).data;
  } catch (error) {
    const { data: details } = errorDetailsSchema.safeParse(error instanceof FunctionsError && error.details);
    throw details === undefined ? error : new ApiError(details.reason, `${name} was rejected.`, details);
  }
}
