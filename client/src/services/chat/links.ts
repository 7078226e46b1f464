import { tokenize } from 'linkifyjs';

export interface WebLink {
  /** Normalized by the URL parser, so that the browser opens the host that the confirmation shows. */
  href: string;
  host: string;
}

interface TextSegment {
  text: string;
  link: WebLink | null;
}

const WEB_PROTOCOLS = ['http:', 'https:'];

function parseWebLink(href: string): WebLink | null {
  if (!URL.canParse(href)) return null;
  const url = new URL(href);
  return WEB_PROTOCOLS.includes(url.protocol) ? { href: url.href, host: url.hostname } : null;
}

/** Splits `text` into consecutive segments. Only an http or https address is a link. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => ({
    text: token.toString(),
    link: token.t === 'url' ? parseWebLink(token.toHref('https')) : null,
  }));
}

/** Node and browsers encode such a host as Punycode. Expo's URL leaves it in Unicode. */
export function isInternationalHost(host: string): boolean {
  return /(^|\.)xn--|[^\x20-\x7e]/.test(host);
}
