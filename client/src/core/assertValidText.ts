import { ApiError, validateText, type TextField } from '@nearlight/common';

/** Throws the error that the server would, without a request. */
export function assertValidText(text: string, field: TextField): void {
  const error = validateText(text, field);
  if (error) throw new ApiError(error.reason, `Text of field=${field} is invalid.`, { limit: error.limit });
}
