import { MINIMUM_AGE } from '@nearlight/common';
import type * as AgeRange from 'expo-age-range';
import { Platform } from 'react-native';
import type { AgeSignal } from './AgeSignal';

type AgeRangeModule = Pick<
  typeof AgeRange,
  'isEligibleForAgeFeaturesAsync' | 'requestAgeRangeAsync' | 'requestAgeSignalsAccessAsync'
>;

/** Takes the library as an argument, because importing it throws where its native module is absent. */
export function createDeviceAgeSignal(ageRange: AgeRangeModule): AgeSignal {
  async function canRequestRange(): Promise<boolean> {
    if (Platform.OS === 'android') return (await ageRange.requestAgeSignalsAccessAsync()) === 'SHARED';
    // False means that no age-assurance law applies to the account. Null and a rejection both mean unknown.
    return (await ageRange.isEligibleForAgeFeaturesAsync().catch(() => null)) !== false;
  }

  return {
    async requestMaximumAge() {
      if (!(await canRequestRange())) return null;
      return (await ageRange.requestAgeRangeAsync({ threshold1: MINIMUM_AGE })).upperBound ?? null;
    },
  };
}
