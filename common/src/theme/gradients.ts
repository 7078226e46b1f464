import type { ProfileColour } from '../profile/catalog';

export type Gradient = readonly [startColor: string, endColor: string];

export const AVATAR_GRADIENTS = {
  plum: ['#A57FD6', '#5B3B8C'],
  teal: ['#4FB3B0', '#1F6670'],
  rose: ['#F08FA3', '#A83A6B'],
  amber: ['#F0A45A', '#B4502A'],
  sky: ['#6FA8EE', '#3A4FA8'],
  moss: ['#7FBF7A', '#2C6E4F'],
} as const satisfies Record<string, Gradient>;

export const PREMIUM_GRADIENT: Gradient = ['#FBE08F', '#E3A324'];

export const PROFILE_COLOUR_GRADIENTS: Record<ProfileColour, Gradient> = {
  aurora: ['#2FC7A8', '#6A35D0'],
  ember: ['#FF9A3D', '#B3122E'],
  lagoon: ['#22C3DB', '#1238A8'],
  orchid: ['#F472D0', '#5F1FB8'],
  midnight: ['#5563D6', '#120F3A'],
  forest: ['#8DB83C', '#08483F'],
  sunset: ['#FF9E5E', '#A01F8F'],
  ruby: ['#F2486B', '#5C0A33'],
};

const DEFAULT_GRADIENTS = Object.values(AVATAR_GRADIENTS);
const HASH_MODULUS = 1_000_003;

/** A stable number from which a user's gradient and disc positions derive. */
export function getAvatarSeed(userId: string): number {
  return Array.from(userId).reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS, 0);
}

export function getUserGradient(userId: string, colour: ProfileColour | null = null): Gradient {
  if (colour !== null) return PROFILE_COLOUR_GRADIENTS[colour];
  return DEFAULT_GRADIENTS[getAvatarSeed(userId) % DEFAULT_GRADIENTS.length] ?? AVATAR_GRADIENTS.plum;
}
