import type { ApiRequest } from '@nearlight/common';
import { assertValidText } from '../../core/assertValidText';
import { callApi } from '../../core/callApi';

export type ProfileTextField = 'displayName' | 'bio';

export const PROFILE_TEXT_KINDS = { displayName: 'name', bio: 'bio' } as const;

/** Rejects text that saveProfile would reject, and stores nothing. */
export async function checkProfileText(field: ProfileTextField, text: string): Promise<void> {
  assertValidText(text, PROFILE_TEXT_KINDS[field]);
  if (text.trim() !== '') await callApi('checkProfileText', { [field]: text });
}

/** Changes only the fields that `changes` names. */
export async function saveProfile(changes: ApiRequest<'saveProfile'>): Promise<void> {
  await callApi('saveProfile', changes);
}
