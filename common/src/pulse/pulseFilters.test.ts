import { matchesFilters, pulseFiltersSchema, type FilterTraits } from './pulseFilters';

const traits: FilterTraits = { band: 10, intentions: ['dating', 'chat'], age: 30, languages: ['de'], verified: false };

describe('matchesFilters', () => {
  it.each([
    {},
    { maxBand: 10 },
    { intentions: ['friendship', 'chat'] },
    { minAge: 30, maxAge: 30 },
    { languages: ['en', 'de'] },
  ])('passes %j', (filters) => {
    expect(matchesFilters(traits, pulseFiltersSchema.parse(filters))).toBe(true);
  });

  it.each([
    { maxBand: 5 },
    { intentions: ['friendship'] },
    { minAge: 31 },
    { maxAge: 29 },
    { languages: ['en'] },
    { verifiedOnly: true },
  ])('fails %j', (filters) => {
    expect(matchesFilters(traits, pulseFiltersSchema.parse(filters))).toBe(false);
  });
});

describe('pulseFiltersSchema', () => {
  it.each([{ minAge: 17 }, { minAge: 40, maxAge: 30 }, { maxBand: 2 }])('rejects %j', (filters) => {
    expect(pulseFiltersSchema.safeParse(filters).success).toBe(false);
  });
});
