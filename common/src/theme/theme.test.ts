import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { AVATAR_GRADIENTS, getUserGradient, PROFILE_COLOUR_GRADIENTS } from './gradients';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceNeutral', 'tabBar', 'tabBarEnd'];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => [
    ['text', surface],
    ['textMuted', surface],
  ]),
  ...['primary', 'secondary', 'warning', 'danger'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onPrimaryContainer', 'activeTab'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['onPremiumContainer', 'premiumContainer'],
  ['onPremium', 'heroPremium'],
  ['onDanger', 'danger'],
  ['onDangerContainer', 'dangerContainer'],
  ['onHeroMuted', 'heroGlow'],
  ['heroAccent', 'heroGlow'],
  ['onHero', 'badge'],
  ['onHero', 'inverseSurface'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives every text colour of the %s scheme a contrast of 4.5 on its surface', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5);

  expect(failingPairs).toEqual([]);
});

it('spreads user ids over all default gradients', () => {
  const gradients = Array.from({ length: 60 }, (_, index) => getUserGradient(`user-${index}`));

  expect(new Set(gradients)).toEqual(new Set(Object.values(AVATAR_GRADIENTS)));
});

it('prefers a paid colour', () => {
  expect(getUserGradient('user-1', 'aurora')).toBe(PROFILE_COLOUR_GRADIENTS.aurora);
});
