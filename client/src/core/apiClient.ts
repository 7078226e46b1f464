import {
  ApiError,
  APP_VERSION_HEADER,
  endpoints,
  errorDetailsSchema,
  getEndpointPath,
  SECOND_MS,
  type ApiRequest,
  type ApiResponse,
  type EndpointName,
} from '@nearlight/common';
import axios, { isAxiosError, isCancel } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import * as z from 'zod';
import { hasErrorReason, NetworkError, SessionEndedError } from './apiErrors';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const DEFAULT_RETRY_COUNT = 2;

const errorBodySchema = z.object({ error: z.object({ message: z.string(), details: errorDetailsSchema }) });

// The annotation lets TypeScript relate a generic endpoint name to its response type.
const responseSchemas: { [Name in EndpointName]: { response: z.ZodType<ApiResponse<Name>> } } = endpoints;

export interface RequestOptions {
  /** The server executes a request once per requestId, which makes every retry safe. */
  requestId: string;
  idToken: string | null;
  appVersion?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** How often a network failure or `serviceUnavailable` is retried at once. */
  retryCount?: number;
  /** Receives the uploaded fraction of the request, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Receives the time in the response's Date header. */
  onServerTime?: (serverTime: number) => void;
}

function convertError(error: unknown): unknown {
  if (isCancel(error)) return new SessionEndedError('The request was aborted.');
  if (!isAxiosError(error)) return error;
  if (!error.response?.status) return new NetworkError(`${error.config?.url}: ${error.message}`);

  const { data: body } = errorBodySchema.safeParse(error.response.data);
  if (body) {
    const { reason, ...details } = body.error.details;
    return new ApiError(reason, body.error.message, details);
  }

  // The response comes from the platform or a proxy, not from a handler.
  const { status } = error.response;
  const message = `${error.config?.url}: HTTP status=${status}`;
  if (status === 401) return new ApiError('unauthenticated', message);
  return new ApiError(status >= 500 || status === 408 || status === 429 ? 'serviceUnavailable' : 'internal', message);
}

const httpClient = axios.create();

axiosRetry(httpClient, {
  retryDelay: exponentialDelay,
  retryCondition: (axiosError) => {
    const error = convertError(axiosError);
    return error instanceof NetworkError || hasErrorReason(error, 'serviceUnavailable');
  },
});

/** Calls a function by the Firebase callable protocol. Rejects with ApiError, NetworkError or SessionEndedError. */
export async function sendApiRequest<Name extends EndpointName>(
  functionsUrl: string,
  name: Name,
  request: ApiRequest<Name>,
  {
    requestId,
    idToken,
    appVersion,
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    retryCount = DEFAULT_RETRY_COUNT,
    onProgress,
    onServerTime,
  }: RequestOptions,
): Promise<ApiResponse<Name>> {
  try {
    const response = await httpClient.post<{ result: unknown }>(
      getEndpointPath(name),
      { data: { ...request, requestId } },
      {
        baseURL: functionsUrl,
        headers: {
          Authorization: idToken === null ? undefined : `Bearer ${idToken}`,
          [APP_VERSION_HEADER]: appVersion,
        },
        signal,
        timeout: timeoutMs,
        'axios-retry': { retries: retryCount },
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      },
    );
    if (response.headers.date) onServerTime?.(Date.parse(response.headers.date));
    return responseSchemas[name].response.parse(response.data.result);
  } catch (error) {
    throw convertError(error);
  }
}
