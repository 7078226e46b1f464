import type { ServerConfig } from '../core/config';
import type { moderateText } from '../moderation/moderateText';
import type { MailSender } from './mailSender';

/** What an entry point hands to createFunctions. */
export interface ServerAdapters {
  config: ServerConfig;
  mailSender: MailSender;
  moderateText: typeof moderateText;
}
