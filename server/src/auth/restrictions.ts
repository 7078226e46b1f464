import { MINIMUM_AGE, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { isUnderage } from '../account/getAge';
import { deleteInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getEmailAccounts, getEmailRestrictions, type EmailRestriction } from './collections';

type RestrictionSource = Pick<User, 'suspensionReason' | 'birthDate' | 'timeZone'>;

/** Noon UTC, when the birthday has begun in every time zone. Date.UTC moves 29 February to 1 March. */
function getAdulthoodTime(birthDate: string): number {
  const date = new Date(birthDate);
  return Date.UTC(date.getUTCFullYear() + MINIMUM_AGE, date.getUTCMonth(), date.getUTCDate(), 12);
}

/** Returns what a deleted account passes on to the next account of its address, or null. */
export function createRestriction(source: RestrictionSource, now: number): EmailRestriction | null {
  const { suspensionReason, timeZone } = source;
  const birthDate = isUnderage(source, now) ? source.birthDate : null;
  if (suspensionReason !== null) return { suspensionReason, birthDate, timeZone, expiresAt: null };
  return birthDate === null ? null : { suspensionReason, birthDate, timeZone, expiresAt: getAdulthoodTime(birthDate) };
}

/** Returns the fields that a new account inherits. */
export function getInheritedFields(source: RestrictionSource | undefined, now: number): Partial<User> {
  const restriction = source ? createRestriction(source, now) : null;
  if (restriction === null) return {};
  const { suspensionReason, birthDate, timeZone } = restriction;
  return { status: suspensionReason === null ? 'ineligible' : 'suspended', suspensionReason, birthDate, timeZone };
}

/** Returns the account that the address of userId has now: userId itself, unless it was deleted and has a successor. */
export async function getSuccessorUserId(
  { database }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<string> {
  const query = getEmailAccounts(database).where('formerUserIds', 'array-contains', userId).limit(1);
  return (await transaction.get(query)).docs[0]?.data().userId ?? userId;
}

export async function purgeEmailRestrictions({ database, now }: ServerContext): Promise<void> {
  await deleteInBatches(getEmailRestrictions(database).where('expiresAt', '<=', now));
}
