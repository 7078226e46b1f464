import { getCellId, HOUR_MS, type Position, type Profile } from '@nearlight/common';
import { offsetPosition } from '@nearlight/server/test/positions';
import { createNearbyUser } from '@nearlight/server/test/presence';
import type { UserOptions } from '@nearlight/server/test/users';

export const VIEWER_PROFILE: Partial<Profile> = {
  interests: ['hiking', 'books', 'coffee', 'swimming'],
  intentions: ['dating', 'friendship'],
  languages: ['en', 'de'],
};

interface Neighbour extends Pick<UserOptions, 'verified' | 'tier'> {
  distanceKm: number;
  age: number;
  profile: Partial<Profile>;
  isOnline?: boolean;
}

// prettier-ignore
export const NEIGHBOURS: Neighbour[] = [
  { distanceKm: 3, age: 32, verified: true, profile: { displayName: 'Jonas', bio: 'I cook for eight and live alone. Help me fix the ratio.', interests: ['swimming', 'film', 'cooking', 'books', 'coffee'], intentions: ['friendship', 'dating'] } },
  { distanceKm: 7, age: 30, isOnline: true, profile: { displayName: 'Amara', bio: 'Night-shift nurse, morning cyclist, permanent optimist.', interests: ['coffee', 'cycling', 'art'], intentions: ['dating'] } },
  { distanceKm: 0, age: 29, verified: true, isOnline: true, profile: { displayName: 'Mira', gender: 'woman', bio: 'Bookbinder by day. I collect cold lakes and second-hand maps.', interests: ['hiking', 'books', 'coffee', 'swimming', 'crafts'], intentions: ['dating', 'friendship'] } },
  { distanceKm: 3, age: 27, tier: 'plus', profile: { displayName: 'Priya', colour: 'sunset', bio: 'Pub-quiz captain, looking for someone who knows about rivers.', interests: ['books', 'yoga', 'quizzes'], intentions: ['chat', 'friendship'] } },
  { distanceKm: 3, age: 41, verified: true, profile: { displayName: 'Maximiliane von Hohenlohe-Berg', bio: 'I photograph doors, and learn a language for every country that has good ones.', interests: ['photography', 'languageLearning', 'volunteering'], intentions: ['activityPartner'] } },
  { distanceKm: 7, age: 34, profile: { displayName: 'Noor', bio: 'New in town, and sketching every café in it. Ask me which one has the best light.', interests: ['books', 'coffee', 'museums'], intentions: ['friendship'] } },
  { distanceKm: 15, age: 36, isOnline: true, profile: { displayName: 'Kenji', interests: ['hiking', 'climbing', 'design'], intentions: ['activityPartner'] } },
  { distanceKm: 15, age: 28, profile: { displayName: 'Tomás', interests: ['tennis', 'quizzes', 'wine'], intentions: ['chat'] } },
  { distanceKm: 20, age: 45, profile: { displayName: 'Olga', interests: ['gardening', 'theatre', 'baking'], intentions: ['friendship'] } },
];

export function createNeighbourhood(centre: Position, neighbours = NEIGHBOURS) {
  return Promise.all(
    neighbours.map(({ distanceKm, age, isOnline, ...options }) =>
      createNearbyUser({
        ...options,
        birthDate: `${new Date().getFullYear() - age}-01-01`,
        cell: getCellId(offsetPosition(centre, 0, distanceKm)),
        presence: { updatedAt: Date.now() - (isOnline ? 0 : HOUR_MS) },
      }),
    ),
  );
}
