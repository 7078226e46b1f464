import type { Profile } from '../profile/profile';

export type ProfileText = Pick<Profile, 'displayName' | 'bio'>;

/** The `text` of a profile in a flag or in hiddenContent. A name has no line break. */
export function formatProfileText({ displayName, bio }: ProfileText): string {
  return `${displayName}\n${bio}`;
}

export function parseProfileText(text: string): ProfileText {
  const [displayName = '', ...bioLines] = text.split('\n');
  return { displayName, bio: bioLines.join('\n') };
}
