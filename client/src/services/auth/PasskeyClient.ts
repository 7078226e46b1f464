import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
} from '@nearlight/common';

export type PasskeyFailure = 'cancelled' | 'noCredential' | 'alreadyRegistered' | 'noBiometrics' | 'deviceError';

export class PasskeyError extends Error {
  override readonly name = 'PasskeyError';

  constructor(
    readonly failure: PasskeyFailure,
    options?: ErrorOptions,
  ) {
    super(`The authenticator returned failure=${failure}.`, options);
  }
}

/** The system's passkey prompts. Both reject with PasskeyError. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: PasskeyRegistrationOptions): Promise<PasskeyAttestation>;
  createAssertion(options: PasskeySignInOptions): Promise<PasskeyAssertion>;
}
