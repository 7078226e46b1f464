import { MINIMUM_AGE, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { isUnderage } from '../account/getAge';
import { deleteInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getEmailAccounts, getEmailRestrictions, type EmailRestriction } from './collections';
import type { Mailbox } from './mailbox';

export type AgeBlock = Pick<User, 'birthDate' | 'isBirthDateProvisional' | 'timeZone'>;

type RestrictionSource = AgeBlock & Pick<User, 'suspensionReason'>;

/** Noon UTC, when the birthday has begun in every time zone. Date.UTC moves 29 February to 1 March. */
function getAdulthoodTime(birthDate: string): number {
  const date = new Date(birthDate);
  return Date.UTC(date.getUTCFullYear() + MINIMUM_AGE, date.getUTCMonth(), date.getUTCDate(), 12);
}

/** Returns what a deleted account leaves to its mailbox, or null. */
export function createRestriction(
  source: RestrictionSource,
  now: number,
): Omit<EmailRestriction, 'mailboxHash'> | null {
  const { suspensionReason, isBirthDateProvisional, timeZone } = source;
  const birthDate = isUnderage(source, now) ? source.birthDate : null;
  const fields = { suspensionReason, birthDate, isBirthDateProvisional, timeZone };
  if (suspensionReason !== null) return { ...fields, expiresAt: null };
  return birthDate === null ? null : { ...fields, expiresAt: getAdulthoodTime(birthDate) };
}

function listSources({ users, restrictions }: Mailbox): RestrictionSource[] {
  return [...users, ...restrictions.map((snapshot) => snapshot.data())];
}

/** Returns the age block of any address of `mailbox`, or null. Its date is provisional, as it can be another person's. */
export function findAgeBlock(mailbox: Mailbox, now: number): AgeBlock | null {
  const source = listSources(mailbox).find((candidate) => isUnderage(candidate, now));
  return source ? { birthDate: source.birthDate, isBirthDateProvisional: true, timeZone: source.timeZone } : null;
}

/** Returns the fields that a new account inherits. `predecessor` is what remains of the same address's last account. */
export function getInheritedFields(
  mailbox: Mailbox,
  predecessor: RestrictionSource | undefined,
  now: number,
): Partial<User> {
  const ageBlock = predecessor && isUnderage(predecessor, now) ? predecessor : findAgeBlock(mailbox, now);
  const suspension = listSources(mailbox).find(({ suspensionReason }) => suspensionReason !== null);
  return {
    ...(ageBlock && {
      status: 'ineligible',
      birthDate: ageBlock.birthDate,
      isBirthDateProvisional: ageBlock.isBirthDateProvisional,
      timeZone: ageBlock.timeZone,
    }),
    ...(suspension && { status: 'suspended', suspensionReason: suspension.suspensionReason }),
  };
}

/** Lifts the suspensions that deleted accounts of `mailbox` have left. An age block stays. */
export function liftStoredSuspensions({ now }: ServerContext, transaction: Transaction, mailbox: Mailbox): void {
  for (const snapshot of mailbox.restrictions) {
    const ageBlock = createRestriction({ ...snapshot.data(), suspensionReason: null }, now);
    if (ageBlock === null) transaction.delete(snapshot.ref);
    else transaction.update(snapshot.ref, ageBlock);
  }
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
