import { timestampSchema } from '@nearlight/common';
import * as z from 'zod';
import { openCollection } from './collections';
import type { ServerContext } from './context';

const migrationSchema = z.object({ completedAt: timestampSchema });

/** Runs `migrate` unless migrations/{name} records its completion. A failed run is repeated, so it must be idempotent. */
export async function runMigrationOnce(
  { database, now }: ServerContext,
  name: string,
  migrate: () => Promise<void>,
): Promise<void> {
  const reference = openCollection(database, 'migrations', migrationSchema).doc(name);
  if ((await reference.get()).exists) return;
  await migrate();
  await reference.set({ completedAt: now });
}
