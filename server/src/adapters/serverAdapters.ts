import type { ServerConfig } from '../core/config';
import type { moderateText } from '../moderation/moderateText';
import type { MailSender } from './mailSender';
import type { PushSender } from './push/PushSender';

/** What an entry point hands to createFunctions. */
export interface ServerAdapters {
  config: ServerConfig;
  mailSender: MailSender;
  moderateText: typeof moderateText;
  pushSender: PushSender;
}
