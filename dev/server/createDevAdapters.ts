import type { ServerAdapters } from '@nearlight/server/src/adapters/serverAdapters';
import { createSmtpMailSender } from '@nearlight/server/src/adapters/smtpMailSender';
import { moderateImage } from '@nearlight/server/src/media/moderateImage';
import { moderateText } from '@nearlight/server/src/moderation/moderateText';
import { checkFace } from '@nearlight/server/src/verification/checkFace';
import { createTestAdapters } from '@nearlight/server/test/adapters';
import { ledgerVerifier } from '@nearlight/server/test/storeLedger';
import { LOOPBACK_HOST, PORTS } from '../devApi';
import { fakePushSender } from './fakePushSender';
import { devMediaStore } from './FakeMediaStore';

/** Several processes create these adapters, so a fake keeps its state in Firestore or on disk. */
export function createDevAdapters(): ServerAdapters {
  // Shared with the tests, so that the data which they seed is valid for the emulated functions.
  const { config } = createTestAdapters();
  const allowedOrigins = [PORTS.metro, PORTS.webExport].map((port) => `http://localhost:${port}`);
  return {
    checkFace,
    config: { ...config, passkeys: { ...config.passkeys, relyingPartyId: 'localhost', allowedOrigins } },
    mailSender: createSmtpMailSender({
      url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      fromAddress: 'hello@nearlight.example',
    }),
    mediaStore: devMediaStore,
    moderateImage,
    moderateText,
    purchaseVerifier: ledgerVerifier,
    pushSender: fakePushSender,
  };
}
