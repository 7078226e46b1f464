import { idSchema } from '@nearlight/common';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { getModerators } from '../src/moderation/collections';
import { grantModeratorRole, revokeModeratorRole } from '../src/moderation/moderator/moderatorRole';

const USAGE = `Usage:
  npm run moderator -- --project <project id> grant <account id> <name>
  npm run moderator -- --project <project id> revoke <account id>
  npm run moderator -- --project <project id> list`;

const commandSchema = z.union([
  z.tuple([z.literal('grant'), idSchema, z.string().trim().min(1)]),
  z.tuple([z.literal('revoke'), idSchema]),
  z.tuple([z.literal('list')]),
]);

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { project: { type: 'string' } }, allowPositionals: true });
  const { data: command } = commandSchema.safeParse(positionals);
  if (command === undefined || values.project === undefined) throw new Error(USAGE);

  const database = getFirestore(initializeApp({ projectId: values.project }));
  if (command[0] === 'grant') await grantModeratorRole(database, command[1], command[2]);
  if (command[0] === 'revoke') await revokeModeratorRole(database, command[1]);

  const { docs } = await getModerators(database).get();
  console.log(`Moderators of ${values.project}: ${docs.length}`);
  for (const snapshot of docs) console.log(`  ${snapshot.id}  ${snapshot.data().name}`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
