import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { readServerConfig } from '../core/config';
import { readEnvironment } from '../core/environment';
import { moderateImage } from '../media/moderateImage';
import { moderateText } from '../moderation/moderateText';
import { checkFace } from '../verification/checkFace';
import { createProductionPurchaseVerifier } from './billing/createProductionPurchaseVerifier';
import { createFirestoreMediaStore } from './firestoreMediaStore';
import { createProductionPushSender } from './push/createProductionPushSender';
import type { ServerAdapters } from './serverAdapters';
import { createSmtpMailSender } from './smtpMailSender';

/** The variables that come from Secret Manager. The others come from the functions' .env file. */
export const SECRET_NAMES = ['HASH_SECRET', 'SMTP_URL', 'APNS_PRIVATE_KEY', 'APP_STORE_PRIVATE_KEY'];

const environmentSchema = z.object({
  // Implicit TLS only: smtp:// would send codes in clear text to a server that omits STARTTLS.
  SMTP_URL: z.url({ protocol: /^smtps$/ }),
  MAIL_FROM: z.email(),
});

export function createProductionAdapters(): ServerAdapters {
  const environment = readEnvironment(environmentSchema);
  return {
    checkFace,
    config: readServerConfig(),
    mailSender: createSmtpMailSender({ url: environment.SMTP_URL, fromAddress: environment.MAIL_FROM }),
    mediaStore: createFirestoreMediaStore(getFirestore()),
    moderateImage,
    moderateText,
    purchaseVerifier: createProductionPurchaseVerifier(),
    pushSender: createProductionPushSender(),
  };
}
