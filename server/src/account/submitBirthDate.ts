import {
  ApiError,
  calculateAge,
  getCalendarDate,
  MINIMUM_AGE,
  validateBirthDate,
  type ApiResponse,
  type ParsedRequest,
} from '@nearlight/common';
import { readMailboxOfUser } from '../auth/mailbox';
import { findAgeBlock, type AgeBlock } from '../auth/restrictions';
import type { RequestContext } from '../core/context';
import { getUsers } from './collections';
import { getCurrentUser } from './getCurrentUser';

/** Treats today as the birthday on which the user reached storeMaximumAge, so the block lasts at least a year. */
function createStoreAgeBlock(
  storeMaximumAge: number | undefined,
  currentDate: string,
  timeZone: string,
): AgeBlock | null {
  if (storeMaximumAge === undefined || storeMaximumAge >= MINIMUM_AGE) return null;
  const birthYear = Number(currentDate.slice(0, 4)) - storeMaximumAge;
  const birthDate = `${birthYear}${currentDate.slice(4).replace('-02-29', '-02-28')}`;
  return { birthDate, isBirthDateProvisional: true, timeZone };
}

export async function submitBirthDate(
  context: RequestContext,
  { birthDate, timeZone, storeMaximumAge }: ParsedRequest<'submitBirthDate'>,
): Promise<ApiResponse<'submitBirthDate'>> {
  const { database, userId, now } = context;
  const currentDate = getCalendarDate(now, timeZone);
  const birthDateError = validateBirthDate(birthDate, currentDate);
  if (birthDateError !== null) throw new ApiError(birthDateError, 'birthDate is not a plausible calendar date.');

  return database.runTransaction(async (transaction) => {
    const user = await getCurrentUser(context, transaction);
    if (user.birthDate === birthDate || user.isBirthDateProvisional) {
      return { isEligible: user.status !== 'ineligible' }; // Retried request.
    }
    if (user.birthDate !== null) throw new ApiError('birthDateAlreadySet', `User ${userId} has a birthDate.`);

    const mailbox = await readMailboxOfUser(context, transaction, user);
    const ageBlock =
      calculateAge(birthDate, currentDate) < MINIMUM_AGE
        ? { birthDate, timeZone }
        : (findAgeBlock(mailbox, now) ?? createStoreAgeBlock(storeMaximumAge, currentDate, timeZone));
    const changes = ageBlock === null ? { birthDate, timeZone } : { ...ageBlock, status: 'ineligible' as const };
    transaction.update(getUsers(database).doc(userId), changes);
    return { isEligible: ageBlock === null };
  });
}
