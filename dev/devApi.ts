import {
  cellIdSchema,
  headPoseSchema,
  idSchema,
  notificationKindSchema,
  passkeyAssertionSchema,
  passkeyAttestationSchema,
  passkeySignInOptionsSchema,
  productIdSchema,
  pushMessageSchema,
} from '@nearlight/common';
import * as z from 'zod';
import firebaseConfig from '../firebase.dev.json';

export const PROJECT_ID = 'demo-nearlight';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_SETTINGS_KEY = 'nearlight-dev/settings';

/** Berlin. */
export const DEMO_CITY_CENTRE = { latitude: 52.52, longitude: 13.405 };

const { auth, firestore, functions } = firebaseConfig.emulators;

export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  smtp: 2525,
  devServer: 4010,
  metro: 8081,
  admin: 5173,
  adminBuild: 5174,
  webExport: 8090,
};

export function getFunctionsUrl(host: string, port = PORTS.functions): string {
  return `http://${host}:${port}/${PROJECT_ID}/us-central1`;
}

const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string(), receivedAt: z.number() });

export type Mail = z.infer<typeof mailSchema>;

export function extractSignInCode({ text }: Mail): string | undefined {
  return /^\d{6}$/m.exec(text)?.[0];
}

export const testLoginSchema = z.enum(['free', 'plus', 'pro', 'new']);

export type TestLogin = z.infer<typeof testLoginSchema>;

const storePurchaseChangeSchema = z.enum(['pay', 'renew', 'cancel', 'expire', 'refund']);

export type StorePurchaseChange = z.infer<typeof storePurchaseChangeSchema>;

const selfieSubjectSchema = z.enum(['cooperative', 'stillPhoto', 'blurred', 'noFace']);

export type SelfieSubject = z.infer<typeof selfieSubjectSchema>;
export const softwareCredentialSchema = z.object({ credentialId: z.string(), privateKey: z.string() });

const mediaStoreModeSchema = z.enum(['normal', 'slow', 'failing']);

export type MediaStoreMode = z.infer<typeof mediaStoreModeSchema>;

/** The dev server's endpoints. Each is a POST of JSON to /{name}. */
const schemas = {
  listMails: { request: z.object({}), response: z.array(mailSchema) },
  createTestLoginToken: { request: z.object({ login: testLoginSchema }), response: z.string() },
  addStorePurchase: {
    request: z.object({
      accountId: z.string(),
      productId: productIdSchema,
      replacedStoreTxId: z.string().nullable(),
      /** Keeps the replaced subscription's product until its period ends. */
      isDeferred: z.boolean(),
      isPaymentPending: z.boolean(),
    }),
    response: z.object({ storeTxId: z.string(), productId: z.string() }),
  },
  changeStorePurchase: {
    request: z.object({ storeTxId: z.string(), change: storePurchaseChangeSchema }),
    response: z.object({ productId: z.string() }),
  },
  takePushes: { request: z.object({ token: idSchema }), response: z.array(pushMessageSchema) },
  emitNotification: { request: z.object({ userId: idSchema, kind: notificationKindSchema }), response: z.null() },
  getSelfieFrame: { request: z.object({ pose: headPoseSchema, subject: selfieSubjectSchema }), response: z.string() },
  createModeratorToken: { request: z.object({}), response: z.string() },
  setMediaStoreMode: { request: z.object({ mode: mediaStoreModeSchema }), response: z.null() },
  createPasskeyCredential: {
    request: passkeySignInOptionsSchema,
    response: z.object({ credential: softwareCredentialSchema, attestation: passkeyAttestationSchema }),
  },
  createPasskeyAssertion: {
    request: z.object({ options: passkeySignInOptionsSchema, credential: softwareCredentialSchema }),
    response: passkeyAssertionSchema,
  },
  moveDemoCity: { request: z.object({ cell: cellIdSchema }), response: z.null() },
};

export type DevEndpointName = keyof typeof schemas;
export type DevRequest<Name extends DevEndpointName> = z.infer<(typeof schemas)[Name]['request']>;
export type DevResponse<Name extends DevEndpointName> = z.infer<(typeof schemas)[Name]['response']>;

// The annotation lets TypeScript relate a generic endpoint name to its types.
export const devEndpoints: {
  [Name in DevEndpointName]: { request: z.ZodType<DevRequest<Name>>; response: z.ZodType<DevResponse<Name>> };
} = schemas;

export async function callDevServer<Name extends DevEndpointName>(
  host: string,
  name: Name,
  request: DevRequest<Name>,
): Promise<DevResponse<Name>> {
  const response = await fetch(`http://${host}:${PORTS.devServer}/${name}`, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(`${name} returned status=${response.status}: ${await response.text()}`);
  return devEndpoints[name].response.parse(await response.json());
}
