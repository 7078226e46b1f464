import type { ApiRequest } from '@nearlight/common';
import { assertValidText } from '../../core/assertValidText';
import { callApi } from '../../core/callApi';
import { pulseList } from '../pulse/pulseList';
import { splitPairList } from '../split/splitPairs';

export type ProfileTextField = 'displayName' | 'bio';

export const PROFILE_TEXT_KINDS = { displayName: 'name', bio: 'bio' } as const;

/** The fields by which the server chooses and orders the cards. */
const SEARCH_FIELDS = ['interests', 'intentions', 'languages', 'gender', 'datingGenders'];

/** Rejects text that saveProfile would reject, and stores nothing. */
export async function checkProfileText(field: ProfileTextField, text: string): Promise<void> {
  assertValidText(text, PROFILE_TEXT_KINDS[field]);
  if (text.trim() !== '') await callApi('checkProfileText', { [field]: text });
}

/** Changes only the fields that `changes` names. */
export async function saveProfile(changes: ApiRequest<'saveProfile'>): Promise<void> {
  await callApi('saveProfile', changes);
  if (!SEARCH_FIELDS.some((field) => field in changes)) return;
  pulseList.invalidate();
  splitPairList.invalidate();
}
