import fc from 'fast-check';
import { createTextSchema, normalizeText, validateText } from './textFields';

const FAMILY = '👨‍👩‍👧‍👦';

describe('validateText', () => {
  describe.each([
    ['name', 30],
    ['bio', 300],
    ['moment', 280],
    ['reply', 140],
    ['ultraMessage', 140],
    ['message', 2000],
    ['reportNote', 500],
  ] as const)('%s', (field, limit) => {
    it(`accepts ${limit} family emoji`, () => {
      expect(validateText(FAMILY.repeat(limit), field)).toBeNull();
    });

    it(`refuses ${limit + 1} and names the limit`, () => {
      expect(validateText(FAMILY.repeat(limit + 1), field)).toEqual({ reason: 'textTooLong', limit });
    });
  });

  it.each(['Scunthorpe Sam', 'Conrad306', 'Пепе', 'José', 'O’Neil', '美玲'])('accepts the name %s', (name) => {
    expect(validateText(name, 'name')).toBeNull();
  });

  it.each(['   ', '\u200b\u200d\u2060', '\u3164\u3164', '\u2800 \u00a0'])('refuses the name %j as empty', (name) => {
    expect(validateText(name, 'name')).toMatchObject({ reason: 'textEmpty' });
  });

  it('does not count invisible characters toward the minimum', () => {
    expect(validateText('A\u200b\u3164', 'name')).toEqual({ reason: 'textTooShort', limit: 2 });
  });

  it('does not count surrounding spaces toward the maximum', () => {
    expect(validateText(`  ${'a'.repeat(30)}  `, 'name')).toBeNull();
  });

  it('accepts an empty bio', () => {
    expect(validateText('', 'bio')).toBeNull();
  });

  it('refuses few characters that exceed 40 bytes per allowed character', () => {
    expect(validateText(`ab${'\u0353'.repeat(700)}`, 'name')).toEqual({ reason: 'textTooLarge', limit: 30 });
  });
});

describe('normalizeText', () => {
  it('composes accents', () => {
    expect(normalizeText('Jose\u0301', 'name')).toBe('José');
  });

  it('puts a name on one line', () => {
    expect(normalizeText(' Ada \n Lovelace ', 'name')).toBe('Ada Lovelace');
  });

  it('keeps the line breaks of a message', () => {
    expect(normalizeText('one\r\ntwo', 'message')).toBe('one\ntwo');
  });

  it('removes control characters, unpaired surrogates and bidirectional overrides', () => {
    expect(normalizeText('a\u0000b\ud800c\u202ed', 'message')).toBe('abcd');
  });

  it.each(['<script>alert(1)</script>', '$t(key)', '{{name}}'])('leaves %s as it is', (text) => {
    expect(normalizeText(text, 'message')).toBe(text);
  });

  it('is idempotent, so the device and the server store the same text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const normalizedText = normalizeText(text, 'name');
        expect(normalizeText(normalizedText, 'name')).toBe(normalizedText);
      }),
      { seed: 1 },
    );
  });
});

describe('createTextSchema', () => {
  it('returns the normalized text', () => {
    expect(createTextSchema('name').parse('  Ada ')).toBe('Ada');
  });

  it('puts the reason and the limit into the issue', () => {
    expect(createTextSchema('reply').safeParse('a'.repeat(141)).error?.issues).toMatchObject([
      { params: { reason: 'textTooLong', limit: 140 } },
    ]);
  });
});
