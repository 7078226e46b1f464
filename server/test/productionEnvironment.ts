import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

/** Returns the variables of .env.example, with throwaway secrets: enough for the production entry to start. */
export function createProductionEnvironment(): NodeJS.ProcessEnv {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const privateKeyPem = privateKey.export({ format: 'pem', type: 'pkcs8' }).toString();
  return {
    ...parseEnv(readFileSync(path.resolve(__dirname, '../.env.example'), 'utf8')),
    HASH_SECRET: 'hash-secret-for-tests-0123456789abcdef',
    SMTP_URL: 'smtps://smtp.nearlight.example',
    APNS_PRIVATE_KEY: privateKeyPem,
    APP_STORE_PRIVATE_KEY: privateKeyPem,
  };
}
