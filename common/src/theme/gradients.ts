import type { ProfileColour } from '../profile/catalog';

export type Gradient = readonly [startColor: string, endColor: string];

/**
 * oklch(0.68 0.125 h) to oklch(0.43 0.125 h+22), clipped to sRGB. `amber` and `ochre` end at h-14, since a dark
 * yellow is indistinguishable from `olive`.
 */
export const AVATAR_GRADIENTS = {
  rose: ['#D67595', '#872C2F'],
  coral: ['#DB7678', '#853107'],
  amber: ['#D08440', '#843300'],
  ochre: ['#C08F2D', '#7C3D00'],
  olive: ['#A49C32', '#3D5B00'],
  moss: ['#82A74D', '#006227'],
  fern: ['#5DAD6B', '#006445'],
  jade: ['#34B086', '#00645C'],
  teal: ['#00B1A2', '#006172'],
  ocean: ['#00AEBD', '#005B84'],
  azure: ['#17A7D2', '#005390'],
  sky: ['#4D9FE0', '#314A94'],
  cobalt: ['#7196E5', '#4C4190'],
  iris: ['#8E8DE3', '#603A86'],
  plum: ['#A785D8', '#703376'],
  mauve: ['#BC7DC6', '#7C2E60'],
  berry: ['#CC78AF', '#842B49'],
} as const satisfies Record<string, Gradient>;

/** For illustrations and effects. */
export const ACCENT_GRADIENTS = {
  plum: ['#A57FD6', '#5B3B8C'],
  teal: ['#4FB3B0', '#1F6670'],
  rose: ['#F08FA3', '#A83A6B'],
  amber: ['#F0A45A', '#B4502A'],
  sky: ['#6FA8EE', '#3A4FA8'],
  moss: ['#7FBF7A', '#2C6E4F'],
} as const satisfies Record<string, Gradient>;

export const PREMIUM_GRADIENT: Gradient = ['#FBE08F', '#E3A324'];

/** The paid colours: more saturated than AVATAR_GRADIENTS. The keys are stored in `profiles`. */
export const PROFILE_COLOUR_GRADIENTS: Record<ProfileColour, Gradient> = {
  aurora: ['#12D6B0', '#6A1FE0'],
  ember: ['#FF9A1F', '#C20A2E'],
  lagoon: ['#0AD0F0', '#1230C8'],
  orchid: ['#FF5FD2', '#5A12C9'],
  midnight: ['#5B5BF5', '#0E0A38'],
  forest: ['#8FCB1E', '#03473D'],
  sunset: ['#FF9548', '#B00F9B'],
  ruby: ['#FF3366', '#5C0430'],
};

/** The opacity of a paid colour over a card's surface. A higher value fails the contrast of `textMuted`. */
export const CARD_TINT_OPACITY = 0.14;

const DEFAULT_GRADIENTS = Object.values(AVATAR_GRADIENTS);
const HASH_MODULUS = 1_000_003;

/** A stable number from which a user's gradient, cover pattern and radar angle derive. */
export function getAvatarSeed(userId: string): number {
  return Array.from(userId).reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS, 0);
}

export function getUserGradient(userId: string, colour: ProfileColour | null = null): Gradient {
  if (colour !== null) return PROFILE_COLOUR_GRADIENTS[colour];
  return DEFAULT_GRADIENTS[getAvatarSeed(userId) % DEFAULT_GRADIENTS.length] ?? AVATAR_GRADIENTS.plum;
}
