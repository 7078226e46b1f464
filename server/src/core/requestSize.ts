import { ApiError, type HttpFunctionName } from '@nearlight/common';
import type { Request } from 'firebase-functions/https';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { IncomingMessage } from 'node:http';
import * as z from 'zod';

export interface RequestLimits {
  maxByteCount: number;
  /** Counts every array element and object member, at any depth. */
  maxValueCount: number;
}

/** Each limit is a little above the function's largest valid request. */
export const REQUEST_LIMITS: Record<HttpFunctionName, RequestLimits> = {
  // A message of 80 KB; a list of 100 ids.
  api: { maxByteCount: 128_000, maxValueCount: 200 },
  // A file of 900 KB in base64.
  media: { maxByteCount: 2_000_000, maxValueCount: 200 },
  // A depth grid of 1,024 values.
  verification: { maxByteCount: 128_000, maxValueCount: 1100 },
};

const MAX_DEPTH = 8;

function createSizeError(message: string, limit: number): ApiError {
  return new ApiError('invalidRequest', `${message}; expected at most ${limit}.`, { limit });
}

/** Throws `invalidRequest` for parsed JSON that is nested too deeply or has too many values. */
export function checkDataSize(data: unknown, { maxValueCount }: RequestLimits): void {
  let valueCount = 0;

  function visitValue(value: unknown, depth: number): void {
    if (typeof value !== 'object' || value === null) return;
    if (depth > MAX_DEPTH) throw createSizeError(`The request has a value at depth=${depth}`, MAX_DEPTH);
    const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
    valueCount += children.length;
    if (valueCount > maxValueCount)
      throw createSizeError(`The request has ${valueCount} values or more`, maxValueCount);
    for (const child of children) visitValue(child, depth + 1);
  }

  visitValue(data, 1);
}

/** Throws `invalidRequest` for a body with too many bytes. */
export function checkBodySize(request: Request, { maxByteCount }: RequestLimits): void {
  // A request that the runtime has not parsed has no rawBody.
  const byteCount = request.rawBody?.length ?? Number(request.get('Content-Length') ?? 0);
  if (byteCount > maxByteCount) throw createSizeError(`The request body has ${byteCount} bytes`, maxByteCount);
}

const REQUEST_START_CHANNEL = 'http.server.request.start';
const requestStartSchema = z.object({ request: z.instanceof(IncomingMessage) });

/**
 * Keeps oversized bodies from the JSON parser, in every HTTP server of this process. The Functions runtime inflates
 * and parses up to 1 GB before it calls a function, and has no setting for that, so one request could exhaust an
 * instance's memory. Node publishes each request on this channel before the runtime receives it.
 * Returns the function that removes the limit.
 */
export function limitRequestBodies({ maxByteCount }: RequestLimits): () => void {
  function limitBody(message: unknown): void {
    const { request } = requestStartSchema.parse(message);
    const { headers } = request;
    // The runtime parses no body without a type, and checkBodySize or the callable protocol then rejects the request.
    if (Number(headers['content-length']) > maxByteCount || headers['content-encoding']) delete headers['content-type'];
    if (headers['content-length'] !== undefined) return;

    let byteCount = 0;
    // An earlier `data` listener would start the stream before the parser listens.
    request.once('resume', () => {
      request.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        if (byteCount > maxByteCount) request.destroy();
      });
    });
  }

  subscribe(REQUEST_START_CHANNEL, limitBody);
  return () => unsubscribe(REQUEST_START_CHANNEL, limitBody);
}
