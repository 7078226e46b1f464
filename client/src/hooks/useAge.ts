import { calculateAge, getCalendarDate } from '@nearlight/common';
import { useNowSelector } from './useNow';
import { useUser } from './useSession';

/** The signed-in user's age, or null before the age gate. */
export function useAge(): number | null {
  const { birthDate, timeZone } = useUser();
  return useNowSelector((now) => (birthDate === null ? null : calculateAge(birthDate, getCalendarDate(now, timeZone))));
}
