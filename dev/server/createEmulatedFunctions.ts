import type { ServerAdapters } from '@nearlight/server/src/adapters/serverAdapters';
import { createFunctions } from '@nearlight/server/src/createFunctions';
import { alignEmulatorTransactionErrors } from '@nearlight/server/test/emulatorTransactions';
import { subscribe } from 'node:diagnostics_channel';
import { ServerResponse } from 'node:http';
import * as z from 'zod';

const requestStartSchema = z.object({ response: z.instanceof(ServerResponse) });

export function createEmulatedFunctions(createAdapters: () => ServerAdapters): Record<string, unknown> {
  // With --inspect-functions, the emulator names the next function over IPC and then sends the HTTP request. On a
  // reused connection the request can arrive first and run the previous function, so no connection is kept alive.
  subscribe('http.server.request.start', (message) => {
    requestStartSchema.parse(message).response.setHeader('Connection', 'close');
  });
  alignEmulatorTransactionErrors();
  return createFunctions(createAdapters);
}
