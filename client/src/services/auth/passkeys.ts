import { MAX_PASSKEY_COUNT, passkeySchema } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createPagedList } from '../../core/pagedList';
import { closePasskeyOffer } from '../../stores/auth/passkeyOfferStore';
import { getServices } from '../services';
import { completeSignIn } from './completeSignIn';

export const passkeyList = createPagedList({
  name: 'passkeyList',
  itemSchema: passkeySchema,
  savedCount: MAX_PASSKEY_COUNT,
  getKey: ({ id }) => id,
  async fetchPage(_query: null, _cursor: null) {
    const { passkeys } = await callApi('listPasskeys', {});
    if (passkeys.length > 0) closePasskeyOffer();
    return { items: passkeys, nextCursor: null };
  },
});

export function arePasskeysSupported(): boolean {
  return getServices().passkeyClient.isSupported();
}

export async function signInWithPasskey(): Promise<void> {
  const options = await callApi('startPasskeySignIn', {});
  const assertion = await getServices().passkeyClient.createAssertion(options);
  const { customToken } = await callApi('finishPasskeySignIn', { challenge: options.challenge, assertion });
  await completeSignIn(customToken);
}

export async function registerPasskey(): Promise<void> {
  const options = await callApi('startPasskeyRegistration', {});
  const attestation = await getServices().passkeyClient.createCredential(options);
  const { passkey } = await callApi('finishPasskeyRegistration', { challenge: options.challenge, attestation });
  passkeyList.updateItems((passkeys) => [...passkeys, passkey]);
  closePasskeyOffer();
}

export async function deletePasskey(passkeyId: string): Promise<void> {
  await callApi('deletePasskey', { passkeyId });
  passkeyList.removeItems(({ id }) => id === passkeyId);
}
