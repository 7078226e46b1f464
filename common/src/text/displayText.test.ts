import { momentPreviewSchema } from '../moments';
import { profileSchema } from '../profile';
import { isolateText } from './displayText';

describe('text stored by 1.1.0', () => {
  it('is read with one blank line for a run of them', () => {
    expect(momentPreviewSchema.shape.text.parse(`a${'\n'.repeat(270)}b`)).toBe('a\n\nb');
  });

  it('is read with 8 marks on a letter', () => {
    expect(profileSchema.shape.bio.parse(`x${'\u0353'.repeat(500)}`)).toBe(`x${'\u0353'.repeat(8)}`);
  });

  it.each([
    ['Sam ✔️', 'Sam'],
    ['✅🛡️', '?'],
  ])('has the name %s read as %s', (storedName, expectedName) => {
    expect(profileSchema.shape.displayName.parse(storedName)).toBe(expectedName);
  });
});

describe('isolateText', () => {
  it.each(['דנה', 'ليلى', 'Sam \u200f'])('isolates %s after a left-to-right mark', (name) => {
    expect(isolateText(name)).toBe(`\u200e\u2068${name}\u2069`);
  });

  it.each(['Mira', '美玲', '29'])('leaves %s unchanged', (text) => {
    expect(isolateText(text)).toBe(text);
  });
});
