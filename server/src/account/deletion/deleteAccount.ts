import { MINUTE_MS, REPORTING_PERIOD_MS, type User } from '@nearlight/common';
import type { RequestContext, ServerContext } from '../../core/context';
import { logError } from '../../core/errors';
import { getAccountDeletions, getUsers, type AccountDeletion } from '../collections';
import { createInitialUser } from '../createAccount';
import { isUnderage } from '../getAge';
import { getCurrentUser } from '../getCurrentUser';
import { readInheritedState } from '../inheritance';
import { DEFERRED_STEPS, IMMEDIATE_STEPS } from './deletionSteps';
import { finishDeletion } from './finishDeletion';

/** Longer than a run can last, so that two runs of one deletion do not overlap. */
export const DELETION_RETRY_DELAY_MS = 10 * MINUTE_MS;

type DeletionRequest = Pick<AccountDeletion, 'userId' | 'requestedAt'>;

/** Keeps only what blocks a return: a standing suspension, or the birth date of a user under 18. */
function createTombstone(user: User, now: number): User {
  const hasAgeBlock = isUnderage(user, now);
  return {
    ...createInitialUser(user.id, hasAgeBlock ? user.timeZone : 'UTC', now),
    status: 'deleted',
    deletedAt: now,
    birthDate: hasAgeBlock ? user.birthDate : null,
    isBirthDateProvisional: hasAgeBlock && user.isBirthDateProvisional,
    suspensionReason: user.status === 'suspended' ? (user.suspensionReason ?? '') : null,
  };
}

async function runDeletion(context: ServerContext, { userId, requestedAt }: DeletionRequest): Promise<void> {
  for (const runStep of IMMEDIATE_STEPS) await runStep(context, userId);

  // The first run leaves the record due once more, which removes what a request in flight writes after these steps.
  if (context.now === requestedAt) return;

  const finalRunAt = requestedAt + REPORTING_PERIOD_MS;
  if (context.now < finalRunAt) {
    await getAccountDeletions(context.database).doc(userId).update({ nextRunAt: finalRunAt });
    return;
  }
  for (const runStep of DEFERRED_STEPS) await runStep(context, userId);
  await finishDeletion(context, userId);
}

/** A failed run leaves its record due, and continueAccountDeletions repeats it. */
function tryDeletion(context: ServerContext, deletion: DeletionRequest): Promise<void> {
  return runDeletion(context, deletion).catch((error: unknown) => logError('runDeletion', error));
}

/** The transaction ends the account: every rule and function rejects it, and no other user receives its card. */
export async function deleteAccount(context: RequestContext): Promise<void> {
  const { database, userId, now } = context;
  const schedule = { userId, requestedAt: now, nextRunAt: now + DELETION_RETRY_DELAY_MS };

  await database.runTransaction(async (transaction) => {
    const [user, inheritedState] = await Promise.all([
      getCurrentUser(context, transaction),
      readInheritedState(context, transaction, userId),
    ]);
    transaction.set(getUsers(database).doc(userId), createTombstone(user, now));
    transaction.set(getAccountDeletions(database).doc(userId), { ...schedule, ...inheritedState });
  });
  await tryDeletion(context, schedule);
}

export async function continueAccountDeletions(context: ServerContext): Promise<void> {
  const { database, now } = context;
  const dueQuery = getAccountDeletions(database).where('nextRunAt', '<=', now).orderBy('nextRunAt').limit(1);

  for (;;) {
    const [snapshot] = (await dueQuery.get()).docs;
    if (snapshot === undefined) return;
    // Postponed first, so that a deletion that fails or times out does not block the others.
    await snapshot.ref.update({ nextRunAt: now + DELETION_RETRY_DELAY_MS });
    await tryDeletion(context, snapshot.data());
  }
}
