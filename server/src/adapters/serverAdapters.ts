import type { ServerConfig } from '../core/config';
import type { moderateImage } from '../media/moderateImage';
import type { moderateText } from '../moderation/moderateText';
import type { FaceCheck } from '../verification/checkFace';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { MailSender } from './mailSender';
import type { MediaStore } from './mediaStore';
import type { PushSender } from './push/PushSender';

/** What an entry point hands to createFunctions. */
export interface ServerAdapters {
  checkFace: FaceCheck;
  config: ServerConfig;
  mailSender: MailSender;
  mediaStore: MediaStore;
  moderateImage: typeof moderateImage;
  moderateText: typeof moderateText;
  purchaseVerifier: PurchaseVerifier;
  pushSender: PushSender;
}
