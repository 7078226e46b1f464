import { countCharacters, getFirstCharacter } from './characters';

describe('countCharacters', () => {
  it.each([
    ['a family emoji', '👨‍👩‍👧‍👦'],
    ['a flag', '🇩🇪'],
    ['an emoji with a skin tone', '👋🏽'],
    ['a letter with a combining accent', 'e\u0301'],
    ['a decomposed Hangul syllable', '\u1112\u1161\u11ab'],
    ['a Devanagari conjunct', 'क्षि'],
  ])('counts %s as one', (_description, text) => {
    expect(countCharacters(text)).toBe(1);
  });

  it('counts the empty string as zero', () => {
    expect(countCharacters('')).toBe(0);
  });
});

describe('getFirstCharacter', () => {
  it('returns a whole grapheme cluster', () => {
    expect(getFirstCharacter('👩🏽‍🚀 Ada')).toBe('👩🏽‍🚀');
  });

  it.each(['\u200eAda', '\u200bAda', '\u3164 Ada'])('skips the invisible start of %j', (text) => {
    expect(getFirstCharacter(text)).toBe('A');
  });

  it('returns the empty string for empty text', () => {
    expect(getFirstCharacter('')).toBe('');
  });
});
