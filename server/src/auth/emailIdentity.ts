import { ApiError } from '@nearlight/common';
import { domainToASCII, domainToUnicode } from 'node:url';
import type { ServerContext } from '../core/context';
import { createKeyedHash } from '../core/identifiers';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];
// Firestore limits an "in" filter to 30 values.
const MAX_ALIAS_COUNT = 30;

/** The keyed hashes by which an address is known. The address itself is stored nowhere. */
export interface EmailIdentity {
  /** The address with its domain in ASCII (Punycode). */
  address: string;
  /** The id of a new account's emailAccounts document. */
  emailHash: string;
  /** The ids under which the account can exist, in lookup order. 1.1.0 hashed the domain as it was typed. */
  spellingHashes: string[];
  /** Equal for all addresses that reach one mailbox: any +tag, and Gmail's dots. */
  mailboxHash: string;
  /** The emailHash of the mailbox's likeliest addresses, to find documents that 1.1.0 stored without a mailboxHash. */
  aliasHashes: string[];
}

export function hashEmailAddress(context: ServerContext, email: string): string {
  return createKeyedHash(context, 'email', email);
}

function listSingleDotVariants(localPart: string): string[] {
  const positions = Array.from({ length: localPart.length }, (_, index) => index).slice(1);
  return positions.map((position) => `${localPart.slice(0, position)}.${localPart.slice(position)}`);
}

/** `email` is the output of emailAddressSchema. */
export function createEmailIdentity(context: ServerContext, email: string): EmailIdentity {
  const [localPart = '', typedDomain = ''] = email.split('@');
  const domain = domainToASCII(typedDomain);
  if (domain === '') throw new ApiError('invalidRequest', 'email has an invalid IDNA domain.', { field: 'email' });

  const isGmail = GMAIL_DOMAINS.includes(domain);
  const untaggedPart = localPart.replace(/(?<=.)\+.*/, '');
  const mailboxPart = isGmail ? untaggedPart.replaceAll('.', '') : untaggedPart;
  const mailbox = `${mailboxPart}@${isGmail ? 'gmail.com' : domain}`;

  const listSpellings = (part: string) =>
    [typedDomain, domain, domainToUnicode(domain)].map((name) => `${part}@${name}`);
  const hashUnique = (addresses: string[]) =>
    [...new Set(addresses)].map((address) => hashEmailAddress(context, address));
  const dottedAliases = isGmail ? listSingleDotVariants(mailboxPart).map((part) => `${part}@gmail.com`) : [];
  const aliases = [...listSpellings(localPart), ...listSpellings(untaggedPart), mailbox, ...dottedAliases];

  const address = `${localPart}@${domain}`;
  return {
    address,
    emailHash: hashEmailAddress(context, address),
    spellingHashes: hashUnique(listSpellings(localPart)),
    mailboxHash: createKeyedHash(context, 'mailbox', mailbox),
    aliasHashes: hashUnique(aliases).slice(0, MAX_ALIAS_COUNT),
  };
}
