import type { ApiRequest } from '@nearlight/common';
import { decodeJwt } from 'jose';
import type { PublicRequestContext } from '../src/core/context';
import { sentMails } from './adapters';
import { callFunction } from './context';

type SignInOptions = Partial<PublicRequestContext> &
  Pick<ApiRequest<'verifySignInCode'>, 'requesterId' | 'requiresAccount'>;

/** Returns the mailed code. */
export async function requestCode(email: string, { requesterId, ...context }: SignInOptions = {}): Promise<string> {
  await callFunction('requestSignInCode', null, { email, locale: 'en', requesterId }, context);
  const code = sentMails.at(-1)?.text.match(/\d{6}/)?.[0];
  if (code === undefined) throw new Error(`The last mail has no sign-in code for email=${email}.`);
  return code;
}

/** Returns the id of the account that the code opens. */
export async function verifyCode(
  email: string,
  code: string,
  { requesterId, requiresAccount, ...context }: SignInOptions = {},
): Promise<string> {
  const request = { email, code, timeZone: 'Europe/Berlin', requesterId, requiresAccount };
  const { customToken } = await callFunction('verifySignInCode', null, request, context);
  return String(decodeJwt(customToken).uid);
}

export async function signInWithEmail(email: string, options: SignInOptions = {}): Promise<string> {
  return verifyCode(email, await requestCode(email, options), options);
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
