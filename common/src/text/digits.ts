// The code point of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai digit blocks.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
}

/** Replaces the digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Decimal_Number}/gu, convertDigit);
}

/** Returns the digits of `text` in ASCII, without separators. */
export function extractDigits(text: string): string {
  return normalizeDigits(text.normalize('NFKC')).replace(/\D/g, '');
}
