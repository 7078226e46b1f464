import { getApp } from 'firebase-admin/app';
import * as z from 'zod';
import { readEnvironment } from '../../core/environment';
import type { PushSender } from './PushSender';

const APNS_ORIGINS = { production: 'https://api.push.apple.com', sandbox: 'https://api.sandbox.push.apple.com' };

const environmentSchema = z.object({
  APNS_TEAM_ID: z.string().length(10),
  APNS_KEY_ID: z.string().length(10),
  APNS_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
  APNS_BUNDLE_ID: z.string().min(1),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

export function createProductionPushSender(): PushSender {
  const environment = readEnvironment(environmentSchema);
  let senders: Promise<Record<'ios' | 'android', PushSender>> | undefined;

  // Loaded on first use, to keep the libraries out of the other functions' cold start.
  async function loadSenders() {
    const [{ createApnsSender }, { createFcmSender }] = await Promise.all([
      import('./createApnsSender'),
      import('./createFcmSender'),
    ]);
    return {
      android: createFcmSender(getApp()),
      ios: createApnsSender({
        origin: APNS_ORIGINS[environment.APNS_ENVIRONMENT],
        bundleId: environment.APNS_BUNDLE_ID,
        teamId: environment.APNS_TEAM_ID,
        keyId: environment.APNS_KEY_ID,
        privateKey: environment.APNS_PRIVATE_KEY,
      }),
    };
  }

  return {
    send: async (device, message) => (await (senders ??= loadSenders()))[device.platform].send(device, message),
  };
}
