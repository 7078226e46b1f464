import { BLOCK_PUBLIC, QUEUE_PUBLIC } from './results';
import type { Finding } from './types';

const MIN_PHONE_DIGIT_COUNT = 9;

// Every quantifier is bounded, which keeps the time linear in the length of the text.
const DATES_AND_TIMES = [
  /\b\d\d?[./-]\d\d?[./-](?:19|20)\d\d\b|\b(?:19|20)\d\d[/-]\d\d[/-]\d\d\b/g,
  // 21.06. and 21.06.27, unless more digit pairs follow, as in a French phone number.
  /(?<![\d.])[0-3]?\d\. ?[01]?\d\.(?: ?20\d\d|\d\d)?(?!\.?\d)/g,
  /(?<![\d/])[0-3]?\d\/[0-3]?\d\/\d\d(?![\d/])/g,
  /\b\d\d?[.:]\d\d ?- ?\d\d?[.:]\d\d\b|\b\d\d?:\d\d\b/g,
];
const NUMBER_LIST = /\b(?:(?:19|20)\d\d\b[ /-]{0,3}){2,8}|\b[1-9]\d{0,2}(?:[ .]000){2,4}\b/g;
const DIGIT_GROUP = /\+?\d(?:[ ()./_-]{0,3}\d){1,20}/g;
// A country or trunk prefix, a long run of digits, or the North American format. Scores and prices have none of them.
const PHONE_NUMBER_FORMAT = /^[+0]|\D0[1-9]\d|\d{7}|\d{3}\D{1,2}\d{3}\D\d{4}/;

const MAIL_PROVIDER = '(?:gmail|gmx|hotmail|outlook|yahoo|icloud|proton)';
const EMAIL_ADDRESSES = [
  /\w(?:@| ?[([]at[)\]] ?)(?!\d\d?\b)[a-z\d-]{1,40}(?:\.| ?[([]?(?:dot|punkt)[)\]]? ?)[a-z]{2}/,
  new RegExp(`\\w@${MAIL_PROVIDER}\\b`),
  new RegExp(`\\w ?(?:@| at ) ?${MAIL_PROVIDER} ?(?:\\.|dot|punkt) ?(?:com?|de|net|me)\\b`),
];

const FLAGGED_DETAILS = [
  // Links.
  /https?:\/\/|\bwww\.|\w\.(?:com|net|org|de|io|ly|gg|app|link|co\.uk)\b|\b(?:t|wa)\.me\//,
  // An e-mail address without its ending, or a workplace: "at Yahoo".
  new RegExp(`\\w ?(?:@| at ) ?${MAIL_PROVIDER}\\b`),
  // Handles on other networks.
  /(?:^|\s)@[a-z_][\w.]{2}/,
  /\b(?:insta(?:gram)?|ig|snap(?:chat)?|sc|telegram|tg|whatsapp|kik|tiktok|discord)(?: ?[:@=] ?\w{3}| (?:is |ist )?[a-z]{1,20}[_.\d]\w)/,
  // Street addresses.
  /\b\d{1,4}[a-z]? (?!(?:min|mins|minutes?|km|miles?|am|pm|at|on|in|for|to|the)\b)(?:[a-z]{2,20} ){1,2}(?:street|st|road|rd|avenue|ave|lane|boulevard|blvd)\b/,
  /(?:strasse|str\.?|[a-z]{3}weg|allee|gasse|[a-z]{3}damm|[a-z]{3}ufer) ?\d{1,3}[a-z]?\b(?![:.]\d| ?(?:uhr|km|min))/,
];

/** Returns the digit groups that are long enough for a phone number, and are neither a date nor a time. */
function findLongDigitGroups(foldedText: string): string[] {
  const remainingText = [...DATES_AND_TIMES, NUMBER_LIST].reduce(
    (text, expression) => text.replace(expression, '#'),
    foldedText.replace(/\p{Dash}/gu, '-'),
  );
  const digitGroups = remainingText.match(DIGIT_GROUP) ?? [];
  return digitGroups.filter((group) => group.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT);
}

/** Finds phone numbers, e-mail and street addresses, links and handles. They are allowed in private text only. */
export function findContactDetails(foldedText: string): Finding[] {
  const isInText = (expression: RegExp) => expression.test(foldedText);
  const digitGroups = findLongDigitGroups(foldedText);
  if (digitGroups.some((group) => PHONE_NUMBER_FORMAT.test(group)) || EMAIL_ADDRESSES.some(isInText)) {
    return [{ category: 'contactDetails', results: BLOCK_PUBLIC }];
  }
  const isFlagged = digitGroups.length > 0 || FLAGGED_DETAILS.some(isInText);
  return isFlagged ? [{ category: 'contactDetails', results: QUEUE_PUBLIC }] : [];
}
