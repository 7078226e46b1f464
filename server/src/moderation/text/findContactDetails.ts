import { BLOCK_PUBLIC, QUEUE_PUBLIC } from './results';
import type { Finding } from './types';

const MIN_PHONE_DIGIT_COUNT = 9;

// Every quantifier is bounded, which keeps the time linear in the length of the text.
const DATE_OR_TIME =
  /\b\d\d?[./]\d\d?[./](?:19|20)\d\d\b|\b(?:19|20)\d\d-\d\d-\d\d\b|\b\d\d?[.:]\d\d ?- ?\d\d?[.:]\d\d\b|\b\d\d?:\d\d\b/g;
const NUMBER_LIST = /\b(?:(?:19|20)\d\d\b[ /-]{0,3}){2,8}|\b[1-9]\d{0,2}(?:[ .]000){2,4}\b/g;
const DIGIT_GROUP = /\d(?:[ ()./-]{0,3}\d){1,20}/g;
const EMAIL_ADDRESS =
  /\w(?:@| ?[([]at[)\]] ?)[a-z\d-]{1,40}(?:\.| ?[([]?(?:dot|punkt)[)\]]? ?)[a-z]{2}|\w ?(?:@| at ) ?(?:gmail|gmx|hotmail|outlook|yahoo|icloud|proton)\b/;

const FLAGGED_DETAILS = [
  // Links.
  /https?:\/\/|\bwww\.|\w\.(?:com|net|org|de|io|ly|gg|app|link|co\.uk)\b|\b(?:t|wa)\.me\//,
  // Handles on other networks.
  /(?:^|\s)@[a-z_][\w.]{2}/,
  /\b(?:insta(?:gram)?|ig|snap(?:chat)?|sc|telegram|tg|whatsapp|kik|tiktok|discord)(?: ?[:@=] ?\w{3}| (?:is |ist )?[a-z]{1,20}[_.\d]\w)/,
  // Street addresses.
  /\b\d{1,4}[a-z]? (?!(?:min|mins|minutes?|km|miles?|am|pm|at|on|in|for|to|the)\b)(?:[a-z]{2,20} ){1,2}(?:street|st|road|rd|avenue|ave|lane|boulevard|blvd)\b/,
  /(?:strasse|str\.?|[a-z]{3}weg|allee|gasse|[a-z]{3}damm|[a-z]{3}ufer) ?\d{1,3}[a-z]?\b(?![:.]\d| ?(?:uhr|km|min))/,
];

function containsPhoneNumber(foldedText: string): boolean {
  const digitGroups = foldedText.replace(DATE_OR_TIME, '#').replace(NUMBER_LIST, '#').match(DIGIT_GROUP) ?? [];
  return digitGroups.some((group) => group.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT);
}

/** Finds phone numbers, e-mail and street addresses, links and handles. They are allowed in private text only. */
export function findContactDetails(foldedText: string): Finding[] {
  if (containsPhoneNumber(foldedText) || EMAIL_ADDRESS.test(foldedText)) {
    return [{ category: 'contactDetails', results: BLOCK_PUBLIC }];
  }
  const isFlagged = FLAGGED_DETAILS.some((expression) => expression.test(foldedText));
  return isFlagged ? [{ category: 'contactDetails', results: QUEUE_PUBLIC }] : [];
}
