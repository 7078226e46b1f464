import type { ApiRequest, Spark, User } from '@nearlight/common';
import type { PublicRequestContext } from '../src/core/context';
import { getSparks } from '../src/sparks/collections';
import { callFunction } from './context';
import { database } from './database';

type UserReference = Pick<User, 'id'>;

export function callSendSpark(
  sender: UserReference,
  recipient: UserReference,
  request: Partial<ApiRequest<'sendSpark'>> = {},
  context: Partial<PublicRequestContext> = {},
) {
  return callFunction('sendSpark', sender, { toId: recipient.id, source: 'pulse', ...request }, context);
}

/** Sends a Spark through sendSpark and returns its id. */
export async function createSpark(...parameters: Parameters<typeof callSendSpark>): Promise<string> {
  const response = await callSendSpark(...parameters);
  if (response.outcome !== 'sent') throw new Error(`sendSpark returned outcome=${response.outcome}; expected sent.`);
  return response.sparkId;
}

export async function getSpark(sparkId: string): Promise<Spark | undefined> {
  return (await getSparks(database).doc(sparkId).get()).data();
}

export async function listSentSparks(sender: UserReference): Promise<Spark[]> {
  return (await getSparks(database).where('fromId', '==', sender.id).get()).docs.map((snapshot) => snapshot.data());
}
