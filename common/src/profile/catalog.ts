import * as z from 'zod';

// These ids are stored in profiles: add to the lists, and never rename or remove an entry.

export const INTEREST_GROUPS = {
  outdoors: ['hiking', 'cycling', 'running', 'gardening', 'swimming', 'camping', 'climbing'],
  culture: ['books', 'film', 'liveMusic', 'art', 'theatre', 'museums', 'history'],
  foodAndDrink: ['coffee', 'cooking', 'wine', 'streetFood', 'baking', 'craftBeer'],
  sport: ['football', 'tennis', 'yoga', 'fitness', 'dancing', 'basketball'],
  creative: ['photography', 'writing', 'makingMusic', 'crafts', 'design'],
  play: ['boardGames', 'videoGames', 'quizzes', 'comedy'],
  life: ['travel', 'languageLearning', 'volunteering', 'animals', 'science', 'technology', 'podcasts'],
} as const;

export type InterestGroup = keyof typeof INTEREST_GROUPS;

export const INTEREST_GROUP_NAMES = Object.keys(INTEREST_GROUPS).filter(
  (name): name is InterestGroup => name in INTEREST_GROUPS,
);

export const interestSchema = z.enum(Object.values(INTEREST_GROUPS).flat());

export type Interest = z.infer<typeof interestSchema>;

export const intentionSchema = z.enum(['friendship', 'dating', 'activityPartner', 'chat']);

export type Intention = z.infer<typeof intentionSchema>;

/** ISO 639-1 codes. */
// prettier-ignore
export const languageSchema = z.enum([
  'en', 'de', 'ar', 'bn', 'bg', 'zh', 'hr', 'cs', 'da', 'nl', 'fi', 'fr', 'el', 'he', 'hi', 'hu', 'id', 'it', 'ja', 'ko',
  'ku', 'no', 'fa', 'pl', 'pt', 'pa', 'ro', 'ru', 'sr', 'sk', 'es', 'sw', 'sv', 'tl', 'ta', 'th', 'tr', 'uk', 'ur', 'vi',
]);

export type Language = z.infer<typeof languageSchema>;

/** The colours that Plus and Pro users can choose. */
export const profileColourSchema = z.enum([
  'aurora',
  'ember',
  'lagoon',
  'orchid',
  'midnight',
  'forest',
  'sunset',
  'ruby',
]);

export type ProfileColour = z.infer<typeof profileColourSchema>;
