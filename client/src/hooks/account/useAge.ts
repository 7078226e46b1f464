import { calculateAge } from '@nearlight/common';
import { getDeviceDate } from '../../core/timeZone';
import { useNowSelector } from '../shared/useNow';
import { useUser } from './useSession';

/** The signed-in user's age, or null before the age gate. */
export function useAge(): number | null {
  const { birthDate } = useUser();
  return useNowSelector((now) => (birthDate === null ? null : calculateAge(birthDate, getDeviceDate(now))));
}
