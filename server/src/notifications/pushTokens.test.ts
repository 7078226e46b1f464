import { randomUUID } from 'node:crypto';
import { callFunction } from '../../test/context';
import { listPushTokens, registerDevice } from '../../test/notifications';
import { createUser } from '../../test/users';
import { MAX_DEVICES_PER_USER } from './pushTokens';

it('stores a token once when it is registered twice', async () => {
  const user = await createUser();
  const device = await registerDevice(user);

  await registerDevice(user, device);

  expect(await listPushTokens(user)).toEqual([device.token]);
});

it('moves a token to the account that registers it last', async () => {
  const [firstUser, secondUser] = await Promise.all([createUser(), createUser()]);
  const { token } = await registerDevice(firstUser);

  await registerDevice(secondUser, { token });

  expect(await listPushTokens(firstUser)).toEqual([]);
  expect(await listPushTokens(secondUser)).toEqual([token]);
});

it('replaces the previous token of a registration', async () => {
  const user = await createUser();
  const { registrationId } = await registerDevice(user);

  const { token } = await registerDevice(user, { registrationId });

  expect(await listPushTokens(user)).toEqual([token]);
});

it('drops the oldest device past the limit', async () => {
  const user = await createUser();
  const oldest = await registerDevice(user, { now: 1 });

  for (let index = 0; index < MAX_DEVICES_PER_USER; index++) await registerDevice(user);

  const tokens = await listPushTokens(user);
  expect(tokens).toHaveLength(MAX_DEVICES_PER_USER);
  expect(tokens).not.toContain(oldest.token);
});

it('unregisters only the given registration, without a session', async () => {
  const user = await createUser();
  const { registrationId } = await registerDevice(user);
  const otherDevice = await registerDevice(user);

  await callFunction('unregisterPushToken', null, { registrationId });

  expect(await listPushTokens(user)).toEqual([otherDevice.token]);
});

it('keeps the token of the next account when the previous one unregisters late', async () => {
  const [firstUser, secondUser] = await Promise.all([createUser(), createUser()]);
  const { token, registrationId } = await registerDevice(firstUser);
  await registerDevice(secondUser, { token });

  await callFunction('unregisterPushToken', null, { registrationId });

  expect(await listPushTokens(secondUser)).toEqual([token]);
});

it('rejects a token with a path separator', async () => {
  const request = { platform: 'ios', token: '0123456789abcdef/other', registrationId: randomUUID() } as const;

  await expect(callFunction('registerPushToken', await createUser(), request)).rejects.toMatchObject({
    reason: 'invalidRequest',
  });
});
