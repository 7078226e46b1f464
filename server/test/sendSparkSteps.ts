import type { User } from '@nearlight/common';
import { listSentSparks } from './sparks';
import { createUser, getWallet, type UserOptions } from './users';

export const createPair = (sender: UserOptions = {}, recipient: UserOptions = {}) =>
  Promise.all([createUser(sender), createUser(recipient)]);

export const createUsers = (count: number) => Promise.all(Array.from({ length: count }, () => createUser()));

export async function expectRejectionWithoutCharge(sender: User, reason: string, sendRequest: () => Promise<unknown>) {
  const [wallet, sparks] = [await getWallet(sender.id), await listSentSparks(sender)];

  await expect(sendRequest()).rejects.toMatchObject({ reason });

  expect([await getWallet(sender.id), await listSentSparks(sender)]).toEqual([wallet, sparks]);
}
