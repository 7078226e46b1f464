import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { AVATAR_GRADIENTS, CARD_TINT_OPACITY, getUserGradient, PROFILE_COLOUR_GRADIENTS } from './gradients';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceNeutral', 'tabBar'];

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

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function mixColors(baseColor, overlayColor, opacity) {
  const overlayChannels = parseChannels(overlayColor);
  const channels = parseChannels(baseColor).map((base, index) => base + (overlayChannels[index] - base) * opacity);
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor)
    .map((channel) => channel / 255)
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
  const gradients = Array.from({ length: 200 }, (_, index) => getUserGradient(`user-${index}`));

  expect(new Set(gradients)).toEqual(new Set(Object.values(AVATAR_GRADIENTS)));
});

it('has at least 16 default gradients', () => {
  expect(new Set(Object.values(AVATAR_GRADIENTS).map(String)).size).toBeGreaterThanOrEqual(16);
});

it('gives the initial a contrast of 3 at the centre of every avatar', () => {
  const gradients = Object.entries({ ...AVATAR_GRADIENTS, ...PROFILE_COLOUR_GRADIENTS });

  const failingGradients = gradients.filter(
    ([, [startColor, endColor]]) => getContrastRatio(LIGHT_COLORS.onHero, mixColors(startColor, endColor, 0.5)) < 3,
  );

  expect(failingGradients).toEqual([]);
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a contrast of 4.5 for muted text on every tinted card of the %s scheme', (_name, colors) => {
  const failingColors = Object.values(PROFILE_COLOUR_GRADIENTS)
    .flat()
    .filter((color) => getContrastRatio(colors.textMuted, mixColors(colors.surface, color, CARD_TINT_OPACITY)) < 4.5);

  expect(failingColors).toEqual([]);
});

it('prefers a paid colour', () => {
  expect(getUserGradient('user-1', 'aurora')).toBe(PROFILE_COLOUR_GRADIENTS.aurora);
});
