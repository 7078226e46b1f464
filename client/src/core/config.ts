import * as z from 'zod';

export interface Config {
  firebase: { apiKey: string; projectId: string };
  /** The URL to which getEndpointPath(name) is appended. */
  functionsUrl: string;
  /** The app's numeric Apple ID in App Store Connect. */
  appStoreId: string;
  operatorName: string;
  supportEmail: string;
}

const environmentSchema = z.object({
  EXPO_PUBLIC_APP_STORE_ID: z.string().regex(/^\d+$/),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_OPERATOR_NAME: z.string().min(1),
  // Read by app.config.ts. Without it, passkeys fail on iOS.
  EXPO_PUBLIC_PASSKEY_DOMAIN: z.hostname(),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

/** Reads the build's environment variables. Throws an error that names each missing or invalid one. */
export function readConfig(): Config {
  // Expo inlines a variable only where it is written out as process.env.NAME.
  const { data: environment, error } = environmentSchema.safeParse({
    EXPO_PUBLIC_APP_STORE_ID: process.env.EXPO_PUBLIC_APP_STORE_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    EXPO_PUBLIC_PASSKEY_DOMAIN: process.env.EXPO_PUBLIC_PASSKEY_DOMAIN,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
  if (error) throw new Error(`Invalid configuration; see client/.env.example.\n${z.prettifyError(error)}`);

  return {
    firebase: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsUrl: environment.EXPO_PUBLIC_FUNCTIONS_URL,
    appStoreId: environment.EXPO_PUBLIC_APP_STORE_ID,
    operatorName: environment.EXPO_PUBLIC_OPERATOR_NAME,
    supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
