import type { Express } from 'express';
import { onRequest } from 'firebase-functions/https';
import path from 'node:path';
import { getDomainAssociationFile } from '../auth/passkeys/domainAssociation';
import type { ServerConfig } from '../core/config';
import type { ServerContext } from '../core/context';
import { defineFunction, type FunctionDefinition } from '../core/functionDefinition';

const FIREBASE_ORIGINS = [
  'https://firestore.googleapis.com',
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
];

async function loadWebsite({ publicUrl, operatorName, supportEmail, firebaseClient }: ServerConfig): Promise<Express> {
  // Loaded on use, to keep the website out of the other functions' cold start.
  const { createWebsite } = await import('./createWebsite');
  return createWebsite({
    // The server's build copies admin's beside the bundle.
    directory: path.join(__dirname, 'web'),
    publicUrl,
    config: { operatorName, supportEmail, ...firebaseClient },
    serviceOrigins: [...FIREBASE_ORIGINS, new URL(firebaseClient.functionsUrl).origin],
  });
}

function createWebFunction(createContext: () => ServerContext) {
  let website: Express | undefined;
  return onRequest(async (request, response) => {
    const { config } = createContext().adapters;
    const associationFile = getDomainAssociationFile(config.passkeys, request.path);
    if (associationFile) return void response.json(associationFile);

    website ??= await loadWebsite(config);
    website(request, response);
  });
}

export const webFunctions: FunctionDefinition[] = [defineFunction('web', createWebFunction)];
