import { Platform } from 'react-native';
import { createDeviceAgeSignal } from './createDeviceAgeSignal';

function requestMaximumAge({ isEligible = true, sharingStatus = 'SHARED', upperBound = 15 }) {
  return createDeviceAgeSignal({
    isEligibleForAgeFeaturesAsync: async () => isEligible,
    requestAgeSignalsAccessAsync: async () => sharingStatus,
    requestAgeRangeAsync: async () => ({ lowerBound: null, upperBound }),
  }).requestMaximumAge();
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', { isEligible: true }, 15],
  ['ios', { isEligible: null }, 15],
  ['ios', { isEligible: false }, null],
  ['ios', { upperBound: null }, null],
  ['android', { sharingStatus: 'SHARED' }, 15],
  ['android', { sharingStatus: 'NOT_SHARED' }, null],
  ['android', { sharingStatus: 'VERIFICATION_REQUIRED' }, null],
])('on %s maps %j to %s', async (platform, responses, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await requestMaximumAge(responses)).toBe(expected);
});
