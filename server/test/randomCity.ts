import {
  calculateAge,
  calculateMatchScore,
  genderSchema,
  getCellId,
  getDistanceBand,
  intentionSchema,
  interestSchema,
  type Position,
  type Profile,
  type PulseFilters,
} from '@nearlight/common';
import fc from 'fast-check';
import { getRegionId } from '../src/pulse/searchIndex/regions';
import { offsetPosition } from './positions';

/** One user in 100 speaks it. */
export const RARE_LANGUAGE = 'fi';

/** As YYYY-MM-DD, in the time zone that createUser gives. */
const CURRENT_DATE = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Berlin' });

const languagesArbitrary = fc.oneof(
  { weight: 99, arbitrary: fc.subarray(['en', 'de', 'tr', 'es'] as const, { minLength: 1, maxLength: 2 }) },
  { weight: 1, arbitrary: fc.subarray([RARE_LANGUAGE] as const, { minLength: 1 }) },
);

const accountArbitrary = fc.record(
  {
    birthDate: fc.integer({ min: 1950, max: 2004 }).map((year) => `${year}-03-01`),
    verified: fc.boolean(),
    profile: fc.record(
      {
        interests: fc.shuffledSubarray(interestSchema.options, { minLength: 3, maxLength: 10 }),
        intentions: fc.subarray(intentionSchema.options, { minLength: 1, maxLength: 3 }),
        languages: languagesArbitrary,
        gender: fc.constantFrom(null, ...genderSchema.options),
        datingGenders: fc.subarray(genderSchema.options, { maxLength: 2 }),
      },
      { noNullPrototype: true },
    ),
  },
  { noNullPrototype: true },
);

export interface Resident {
  birthDate: string;
  verified: boolean;
  profile: Pick<Profile, 'interests' | 'intentions' | 'languages' | 'gender' | 'datingGenders'>;
  position: Position;
  cell: string;
}

/** Returns users with random traits. They live up to `radiusKm` from `centre`, more densely toward it. */
export function createResidents(count: number, centre: Position, radiusKm: number, seed: number): Resident[] {
  const fraction = fc.integer({ min: 0, max: 9999 }).map((value) => value / 10_000);
  const samples = fc.sample(fc.noBias(fc.tuple(accountArbitrary, fraction, fraction)), { numRuns: count, seed });
  return samples.map(([account, distanceFraction, angleFraction]) => {
    const [distanceKm, angle] = [distanceFraction * radiusKm, angleFraction * 2 * Math.PI];
    const { latitude, longitude } = offsetPosition(centre, distanceKm * Math.cos(angle), distanceKm * Math.sin(angle));
    const position = { latitude, longitude: ((longitude + 540) % 360) - 180 };
    return { ...account, position, cell: getCellId(position) };
  });
}

/** Returns a position north-east of `start` whose 25 km cover four index regions. */
export function findRegionCorner(start: Position): Position {
  const getRegionRow = (position: Position) => getRegionId(getCellId(position)).split('c')[0];
  let position = start;
  while (getRegionRow(position) === getRegionRow(start)) position = offsetPosition(position, 2);
  const countRegions = (northKm: number) =>
    new Set([-12, 12].map((eastKm) => getRegionId(getCellId(offsetPosition(position, northKm, eastKm))))).size;
  while (countRegions(5) + countRegions(-7) < 4) position = offsetPosition(position, 0, 2);
  return position;
}

function acceptsGender({ profile }: Resident, other: Resident): boolean {
  return profile.datingGenders.length === 0 || profile.datingGenders.includes(other.profile.gender);
}

/** The reference that a search is compared with: the score of `target` for `viewer`, or null if Pulse omits them. */
export function scoreByBruteForce(viewer: Resident, target: Resident, filters: Partial<PulseFilters>): number | null {
  const band = getDistanceBand(viewer.cell, target.cell);
  const profiles = [viewer.profile, target.profile];
  const isMismatch =
    profiles.every(({ intentions }) => intentions.includes('dating')) &&
    !(acceptsGender(viewer, target) && acceptsGender(target, viewer));
  if (band === null || (isMismatch && profiles.some(({ intentions }) => intentions.length === 1))) return null;

  const intentions = target.profile.intentions.filter((intention) => !(isMismatch && intention === 'dating'));
  const score = calculateMatchScore(viewer.profile, { ...target.profile, intentions }, band);
  const age = calculateAge(target.birthDate, CURRENT_DATE);
  const isMatch =
    band <= (filters.maxBand ?? 25) &&
    (filters.intentions?.some((intention) => intentions.includes(intention)) ?? true) &&
    (filters.languages?.some((language) => target.profile.languages.includes(language)) ?? true) &&
    age >= (filters.minAge ?? 0) &&
    age <= (filters.maxAge ?? Infinity) &&
    (target.verified || !filters.verifiedOnly) &&
    score >= (filters.minMatch ?? 0);
  return isMatch ? score : null;
}

/** Returns the options that store `resident` through createUser or seedNearbyUsers. */
export function getUserOptions({ birthDate, verified, profile }: Resident) {
  return { birthDate, verified, profile };
}
