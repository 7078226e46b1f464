import { getFirestore } from 'firebase-admin/firestore';
import { createFirestoreMediaStore } from '../src/adapters/firestoreMediaStore';
import type { Mail } from '../src/adapters/mailSender';
import type { ServerAdapters } from '../src/adapters/serverAdapters';
import { checkFace } from '../src/verification/checkFace';
import { moderateImageByFixedRules } from './fixedImageModeration';
import { moderateTextByFixedRules } from './fixedModeration';
import { ledgerVerifier } from './storeLedger';

/** Every mail that the test adapters have sent, oldest first. */
export const sentMails: Mail[] = [];

export function createTestAdapters(overrides: Partial<ServerAdapters> = {}): ServerAdapters {
  return {
    checkFace,
    config: {
      hashSecret: 'hash-secret-for-tests-0123456789abcdef',
      publicUrl: 'https://nearlight.example',
      operatorName: 'Nearlight Test Ltd',
      supportEmail: 'support@nearlight.example',
      operatorAlertEmail: 'alerts@nearlight.example',
      signInMailsPerHour: 100_000,
      minimumAppVersion: '1.0.0',
      firebaseClient: {
        apiKey: 'demo-api-key',
        projectId: 'demo-nearlight',
        functionsUrl: 'https://functions.example',
      },
      passkeys: {
        relyingPartyId: 'nearlight.example',
        allowedOrigins: ['https://nearlight.example'],
        appleAppId: 'TEAM123456.app.nearlight',
        androidPackageName: 'app.nearlight',
        androidFingerprints: [],
      },
    },
    mailSender: { send: async (mail) => void sentMails.push(mail) },
    mediaStore: createFirestoreMediaStore(getFirestore()),
    moderateImage: moderateImageByFixedRules,
    moderateText: moderateTextByFixedRules,
    purchaseVerifier: ledgerVerifier,
    pushSender: { send: async () => 'sent' },
    ...overrides,
  };
}
