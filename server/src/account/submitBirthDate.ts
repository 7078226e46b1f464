import {
  ApiError,
  calculateAge,
  getCalendarDate,
  MINIMUM_AGE,
  validateBirthDate,
  type ApiResponse,
  type ParsedRequest,
} from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { getUsers } from './collections';
import { getCurrentUser } from './getCurrentUser';

export async function submitBirthDate(
  context: RequestContext,
  { birthDate, timeZone }: ParsedRequest<'submitBirthDate'>,
): Promise<ApiResponse<'submitBirthDate'>> {
  const { database, userId, now } = context;
  const currentDate = getCalendarDate(now, timeZone);
  const birthDateError = validateBirthDate(birthDate, currentDate);
  if (birthDateError !== null) throw new ApiError(birthDateError, 'birthDate is not a plausible calendar date.');

  return database.runTransaction(async (transaction) => {
    const user = await getCurrentUser(context, transaction);
    if (user.birthDate === birthDate) return { isEligible: user.status !== 'ineligible' }; // Retried request.
    if (user.birthDate !== null) throw new ApiError('birthDateAlreadySet', `User ${userId} has a birthDate.`);

    const isEligible = calculateAge(birthDate, currentDate) >= MINIMUM_AGE;
    const status = isEligible ? user.status : 'ineligible';
    transaction.update(getUsers(database).doc(userId), { birthDate, timeZone, status });
    return { isEligible };
  });
}
