import { createDevicePasskeyClient } from './createDevicePasskeyClient';

it.each([
  ['iOS', { code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed.' }, 'cancelled'],
  ['iOS', { code: 'ERR_BIOMETRIC', message: 'Biometrics must be enabled' }, 'noBiometrics'],
  ['Android', { code: 'Passkey Create', message: 'Interrupted' }, 'deviceError'],
  ['Android', { code: 'Passkey Get', message: 'UserCancelled' }, 'cancelled'],
  ['Android', { code: 'Passkey Get', message: 'NoCredentials' }, 'noCredential'],
  ['Android', { code: 'Passkey Create', message: 'DomError: InvalidStateError - excluded' }, 'alreadyRegistered'],
])('maps the %s error %j to %s', async (_platform, fields, failure) => {
  const client = createDevicePasskeyClient({ get: () => Promise.reject(Object.assign(new Error(), fields)) });

  await expect(client.createAssertion({})).rejects.toMatchObject({ failure });
});
