import { getAuth } from 'firebase-admin/auth';
import { callDevServer, extractSignInCode, LOOPBACK_HOST } from '../devApi';

export function createSignInToken(userId: string, claims?: { moderator: true }): Promise<string> {
  return getAuth().createCustomToken(userId, claims);
}

/** Returns the code in the newest mail to `email`. The mail has arrived once requestSignInCode has responded. */
export async function readSignInCode(email: string): Promise<string> {
  const mail = (await callDevServer(LOOPBACK_HOST, 'listMails', {})).find(({ to }) => to === email);
  const code = mail && extractSignInCode(mail);
  if (code === undefined) throw new Error(`The inbox has no sign-in code for email=${email}.`);
  return code;
}
