import { canDiscoverEachOther, getVisibleIntentions, hasDatingMismatch, type DatingTraits } from './dating';

function createTraits(overrides: Partial<DatingTraits> = {}): DatingTraits {
  return { intentions: ['dating', 'chat'], gender: null, datingGenders: [], ...overrides };
}

const womanSeekingMen = createTraits({ gender: 'woman', datingGenders: ['man'] });
const womanSeekingEveryone = createTraits({ gender: 'woman' });

describe('hasDatingMismatch', () => {
  it.each<[string, DatingTraits, boolean]>([
    ['a man seeking women', createTraits({ gender: 'man', datingGenders: ['woman'] }), false],
    ['a man seeking everyone', createTraits({ gender: 'man' }), false],
    ['a man seeking men', createTraits({ gender: 'man', datingGenders: ['man'] }), true],
    ['a woman seeking everyone', womanSeekingEveryone, true],
    ['a user without a gender', createTraits(), true],
    ['a user without the dating intention', createTraits({ intentions: ['chat'] }), false],
  ])('compares a woman seeking men with %s in both directions', (_, other, expected) => {
    expect([hasDatingMismatch(womanSeekingMen, other), hasDatingMismatch(other, womanSeekingMen)]).toEqual([
      expected,
      expected,
    ]);
  });

  it('finds none between two users who answered neither question', () => {
    expect(hasDatingMismatch(createTraits(), createTraits())).toBe(false);
  });
});

describe('getVisibleIntentions', () => {
  it('omits dating for a mismatched viewer', () => {
    expect(getVisibleIntentions(womanSeekingEveryone, womanSeekingMen)).toEqual(['chat']);
  });

  it('keeps dating for a viewer without the dating intention', () => {
    expect(getVisibleIntentions(createTraits({ intentions: ['chat'] }), womanSeekingMen)).toEqual(['dating', 'chat']);
  });
});

describe('canDiscoverEachOther', () => {
  it('is true for a mismatched pair when both have another intention', () => {
    expect(canDiscoverEachOther(womanSeekingMen, womanSeekingEveryone)).toBe(true);
  });

  it('is false in both directions for a mismatched pair when one has only dating', () => {
    const datingOnly = createTraits({ gender: 'woman', intentions: ['dating'] });

    expect([
      canDiscoverEachOther(womanSeekingMen, datingOnly),
      canDiscoverEachOther(datingOnly, womanSeekingMen),
    ]).toEqual([false, false]);
  });

  it('is true for a fitting pair when one has only dating', () => {
    expect(canDiscoverEachOther(womanSeekingMen, createTraits({ gender: 'man', intentions: ['dating'] }))).toBe(true);
  });
});
