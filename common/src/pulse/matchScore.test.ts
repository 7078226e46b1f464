import fc from 'fast-check';
import { intentionSchema, interestSchema, languageSchema } from '../profile/catalog';
import { DISTANCE_BANDS } from './grid';
import { calculateMatchScore, type MatchTraits } from './matchScore';

const SEEDED = { seed: 1, numRuns: 1000 };
const traitsArbitrary = fc.record({
  interests: fc.subarray(interestSchema.options.slice(0, 12), { minLength: 3, maxLength: 10 }),
  intentions: fc.subarray(intentionSchema.options, { minLength: 1 }),
  languages: fc.subarray(languageSchema.options.slice(0, 4), { minLength: 1 }),
});
const bandArbitrary = fc.constantFrom(...DISTANCE_BANDS, null);
const viewer: MatchTraits = { interests: ['a', 'b', 'c'], intentions: ['dating'], languages: ['en', 'de'] };
const disjointTraits: MatchTraits = { interests: ['x', 'y', 'z'], intentions: ['chat'], languages: ['fr'] };

describe('calculateMatchScore', () => {
  it.each([
    ['identical interests', { interests: viewer.interests }, 35],
    ['one of five interests', { interests: ['a', 'y', 'z'] }, 7],
    ['identical intentions', { intentions: viewer.intentions }, 25],
    ['one shared language', { languages: ['de', 'fr'] }, 15],
    ['two shared languages', { languages: viewer.languages }, 15],
  ])('counts %s', (_, traits, expectedScore) => {
    expect(calculateMatchScore(viewer, { ...disjointTraits, ...traits }, null)).toBe(expectedScore);
  });

  it.each([
    [1, 25],
    [5, 18],
    [10, 12],
    [25, 6],
    [null, 0],
  ] as const)('gives band %p a proximity of %d points, rounded down', (band, expectedScore) => {
    expect(calculateMatchScore(viewer, disjointTraits, band)).toBe(expectedScore);
  });

  it('returns exactly 90 for five of seven interests and all else in common', () => {
    const fiveInterests = { ...viewer, interests: [...'abcde'] };
    expect(calculateMatchScore(fiveInterests, { ...viewer, interests: [...'abcdefg'] }, 1)).toBe(90);
  });

  it('returns 100 for identical traits in the same cell', () => {
    fc.assert(
      fc.property(traitsArbitrary, (traits) => calculateMatchScore(traits, traits, 1) === 100),
      SEEDED,
    );
  });

  it('returns an integer from 0 to 100', () => {
    fc.assert(
      fc.property(traitsArbitrary, traitsArbitrary, bandArbitrary, (traits, otherTraits, band) => {
        const score = calculateMatchScore(traits, otherTraits, band);
        return Number.isInteger(score) && score >= 0 && score <= 100;
      }),
      SEEDED,
    );
  });

  it('is the same for both users', () => {
    fc.assert(
      fc.property(
        traitsArbitrary,
        traitsArbitrary,
        bandArbitrary,
        (traits, otherTraits, band) =>
          calculateMatchScore(traits, otherTraits, band) === calculateMatchScore(otherTraits, traits, band),
      ),
      SEEDED,
    );
  });
});
