import { appVersionSchema } from '@nearlight/common';
import * as z from 'zod';
import { readPasskeyConfig, type PasskeyConfig } from '../auth/passkeys/passkeyConfig';
import { readEnvironment } from './environment';

export interface ServerConfig {
  /** The HMAC key for e-mail addresses, IP addresses and codes. Changing it detaches every account from its address. */
  hashSecret: string;
  /** The origin of the public pages. */
  publicUrl: string;
  operatorName: string;
  supportEmail: string;
  operatorAlertEmail: string;
  /** The limit on sign-in mails to all addresses together. */
  signInMailsPerHour: number;
  /** An older app is asked to update. */
  minimumAppVersion: string;
  /** How the moderator screen and the deletion page reach this project. */
  firebaseClient: { apiKey: string; projectId: string; functionsUrl: string };
  passkeys: PasskeyConfig;
}

/** A URL to which a path is appended after a slash. */
const baseUrlSchema = z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, ''));

const environmentSchema = z.object({
  HASH_SECRET: z.string().min(32),
  PUBLIC_URL: baseUrlSchema,
  OPERATOR_NAME: z.string().min(1),
  SUPPORT_EMAIL: z.email(),
  OPERATOR_ALERT_EMAIL: z.email().optional(),
  SIGN_IN_MAILS_PER_HOUR: z.coerce.number().int().positive().default(2000),
  MINIMUM_APP_VERSION: appVersionSchema.default('0.0.0'),
  WEB_API_KEY: z.string().min(1),
  FUNCTIONS_URL: baseUrlSchema,
  // Set by Cloud Functions.
  GCLOUD_PROJECT: z.string().min(1),
});

export function readServerConfig(): ServerConfig {
  const environment = readEnvironment(environmentSchema);
  return {
    hashSecret: environment.HASH_SECRET,
    publicUrl: environment.PUBLIC_URL,
    operatorName: environment.OPERATOR_NAME,
    supportEmail: environment.SUPPORT_EMAIL,
    operatorAlertEmail: environment.OPERATOR_ALERT_EMAIL ?? environment.SUPPORT_EMAIL,
    signInMailsPerHour: environment.SIGN_IN_MAILS_PER_HOUR,
    minimumAppVersion: environment.MINIMUM_APP_VERSION,
    firebaseClient: {
      apiKey: environment.WEB_API_KEY,
      projectId: environment.GCLOUD_PROJECT,
      functionsUrl: environment.FUNCTIONS_URL,
    },
    passkeys: readPasskeyConfig(),
  };
}
