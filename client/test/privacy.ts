import type { Position } from '@nearlight/common';
import type { Exchange } from '@nearlight/dev/server/faultProxy';

const COORDINATE_KEY_PATTERN = /\b(lat|latitude|lng|lon|longitude|coords|geohash)\b/gi;
/** A decimal number that is not part of a version or a duration. */
const NUMBER_PATTERN = /(?<![\d.])-?\d+\.\d{2,}(?![\d.]|ms)/g;
/** About 1 km, which is finer than a cell. */
const COORDINATE_TOLERANCE_DEGREES = 0.01;

/** The lookarounds exclude a part of a UUID, such as `a77c1296-`. */
export const CELL_PATTERN = /(?<![\w-])[ra]\d{1,4}c\d{1,5}(?![\w-])/;

/** Returns each key that names a coordinate, and each number close to the position's latitude or longitude. */
export function findCoordinates(text: string, { latitude, longitude }: Position): string[] {
  const isNearPosition = (value: string) =>
    [latitude, longitude].some((degrees) => Math.abs(Number(value) - degrees) < COORDINATE_TOLERANCE_DEGREES);
  // The seconds of a timestamp look like a coordinate.
  const textWithoutTimes = text.replace(/\d\d:\d\d:\d\d\.\d+/g, '');
  return [
    ...(text.match(COORDINATE_KEY_PATTERN) ?? []),
    ...(textWithoutTimes.match(NUMBER_PATTERN) ?? []).filter(isNearPosition),
  ];
}

/** Adds the payload of each JWT to the text, and removes the JWT, whose random letters can match any pattern. */
export function decodeTokens(text: string): string {
  return text.replace(/eyJ[\w-]+\.([\w-]*)\.[\w.-]*/g, (_, payload) => Buffer.from(payload, 'base64url').toString());
}

/** Everything that the app sent: URLs, headers and bodies. Firestore's requests are form-encoded. */
export function getSentText(exchanges: Exchange[]): string {
  const texts = exchanges.map(({ url, headers, requestBody }) => `${url} ${JSON.stringify(headers)} ${requestBody}`);
  return decodeTokens(unescape(texts.join('\n')));
}

export function getReceivedText(exchanges: Exchange[]): string {
  return decodeTokens(exchanges.map(({ responseBody }) => responseBody).join('\n'));
}
