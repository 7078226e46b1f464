import { isInternationalHost, splitLinks } from './links';

const listLinks = (text: string) => splitLinks(text).flatMap(({ link }) => link ?? []);

it('keeps the whole text across its segments', () => {
  const text = 'Route:\nhttps://trails.example/cliff-loop, or <b>example.com</b>?';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});

it('opens an address without a scheme over https', () => {
  expect(listLinks('See example.com/map.')).toEqual([{ href: 'https://example.com/map', host: 'example.com' }]);
});

it.each([
  'https://bank.example@evil.example/login',
  'https://bank.example:secret@evil.example',
  'https://evil.example\\@bank.example',
])('finds the real host of %s', (text) => {
  expect(listLinks(text).map(({ host }) => host)).toEqual(['evil.example']);
});

it.each(['javascript:alert(1)', 'file:///etc/passwd', 'sam@example.com', 'ftp://example.com', 'at 7.30 or 8.15'])(
  'finds no link in %s',
  (text) => {
    expect(listLinks(text)).toEqual([]);
  },
);

it.each([
  ['example.com', false],
  ['ex\u0430mple.com', true],
  ['www.xn--exmple-4nf.com', true],
])('returns for %s isInternationalHost=%s', (host, expected) => {
  expect(isInternationalHost(host)).toBe(expected);
});
