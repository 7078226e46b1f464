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
    it(`accepts a letter and ${limit - 1} family emoji`, () => {
      expect(validateText(`a${FAMILY.repeat(limit - 1)}`, field)).toBeNull();
    });

    it(`rejects ${limit + 1} and names the limit`, () => {
      expect(validateText(FAMILY.repeat(limit + 1), field)).toEqual({ reason: 'textTooLong', limit });
    });
  });

  it.each(['Scunthorpe Sam', 'Conrad306', 'Пепе', 'José', 'O’Neil', '美玲'])('accepts the name %s', (name) => {
    expect(validateText(name, 'name')).toBeNull();
  });

  it.each(['   ', '\u200b\u200d\u2060', '\u3164\u3164', '\u2800 \u00a0'])('rejects the name %j as empty', (name) => {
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

  it('rejects few characters that exceed 40 bytes per allowed character', () => {
    // A run of leading Hangul jamo is one grapheme cluster.
    expect(validateText(`ab${'\u1100'.repeat(700)}`, 'name')).toEqual({ reason: 'textTooLarge', limit: 30 });
  });

  it.each(['Sam ✓', 'Sam ✔️', '✅ Sam', 'Sam ☑', 'Sam 🛡️', 'Sam ⛨', 'Sam \u{1001FB}'])(
    'rejects the badge symbol in the name %s',
    (name) => {
      expect(validateText(name, 'name')).toMatchObject({ reason: 'textHasBadgeSymbol' });
    },
  );

  it.each(['123', '...', '🌻🌻', '12\u3164'])('rejects the name %j, which has no letter', (name) => {
    expect(validateText(name, 'name')).toMatchObject({ reason: 'textWithoutLetter' });
  });

  it('accepts a tick in a message', () => {
    expect(validateText('✅', 'message')).toBeNull();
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

  it.each([
    ['line feeds', '\n'],
    ['Windows line breaks', '\r\n'],
    ['Unicode line separators', '\u2028'],
    ['vertical tabs', '\v'],
    ['lines of spaces', '\n \t\u00a0'],
    ['lines of invisible letters', '\n\u3164\u2800\u200b'],
  ])('turns 270 %s into one blank line', (_description, separator) => {
    expect(normalizeText(`a${separator.repeat(270)}\nb`, 'moment')).toBe('a\n\nb');
  });

  it('removes invisible lines at both ends', () => {
    expect(normalizeText('\u3164\n\u2800\na\n\u200b', 'bio')).toBe('a');
  });

  it.each([
    ['accents', '\u0301'.repeat(500)],
    ['marks that decompose into two', '\u0f73'.repeat(500)],
    ['accents between control characters', '\u0301\u0000'.repeat(250)],
  ])('keeps 8 of hundreds of %s on a letter', (_description, marks) => {
    expect(
      normalizeText(`ệ${marks}`, 'message')
        .normalize('NFD')
        .match(/\p{Mark}/gu),
    ).toHaveLength(8);
  });

  it('counts joiners toward the 8 marks', () => {
    expect(normalizeText(`x${'\u0353\u200d'.repeat(250)}`, 'message')).toBe(`x${'\u0353\u200d'.repeat(4)}`);
  });

  it('never passes a long run of marks to normalize()', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    normalizeText(`a${'\u0f73'.repeat(79_000)}`, 'message');
    const lengths = normalize.mock.contexts.map((text) => text.length);
    normalize.mockRestore();

    expect(Math.max(...lengths)).toBe(9);
  });

  it.each(['น้ำผึ้ง', 'བསྒྲུབས་སྐྱིད', 'ཧྐྵྨླྺྼྻྂ', 'लक्ष्मी', 'Nguyễn Thị Hồng', 'علی\u200cرضا', 'Mo 🏴󠁧󠁢󠁳󠁣󠁴󠁿 👩🏽‍❤️‍💋‍👨🏿'])(
    'leaves the name %s unchanged',
    (name) => {
      expect(normalizeText(name, 'name')).toBe(name);
    },
  );

  it('removes control characters, unpaired surrogates and bidirectional overrides', () => {
    expect(normalizeText('a\u0000b\ud800c\u202ed', 'message')).toBe('abcd');
  });

  it('removes the object replacement character that iOS dictation inserts', () => {
    expect(normalizeText('Ada\ufffc', 'name')).toBe('Ada');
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
