import type { ServerAdapters } from '@nearlight/server/src/adapters/serverAdapters';
import { createFunctions } from '@nearlight/server/src/createFunctions';
import { alignEmulatorTransactionErrors } from '@nearlight/server/test/emulatorTransactions';
import { subscribe } from 'node:diagnostics_channel';
import { ServerResponse } from 'node:http';
import * as z from 'zod';

const requestStartSchema = z.object({ response: z.instanceof(ServerResponse) });

export function createEmulatedFunctions(createAdapters: () => ServerAdapters): Record<string, unknown> {
  // The emulator kills a function's process when a connection to it is reset, as happens when the process closes an
  // idle connection at the moment of its reuse. No connection is therefore kept alive.
  subscribe('http.server.request.start', (message) => {
    requestStartSchema.parse(message).response.setHeader('Connection', 'close');
  });
  alignEmulatorTransactionErrors();
  return createFunctions(createAdapters);
}
