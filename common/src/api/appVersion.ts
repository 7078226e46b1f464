import * as z from 'zod';

/** The request header in which the phone app sends its version. The web pages send none. */
export const APP_VERSION_HEADER = 'X-App-Version';

export const appVersionSchema = z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'Expected major.minor.patch.');

/** Compares two versions that match appVersionSchema. */
export function isVersionBelow(version: string, minimumVersion: string): boolean {
  const minimumParts = minimumVersion.split('.');
  const differences = version.split('.').map((part, index) => Number(part) - Number(minimumParts[index]));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
