import type { ServerContext } from './context';
import { logError } from './errors';

/** Fixed texts, so that no user's data can reach the operator's mailbox. */
const ALERT_TEXTS = {
  childSafetyCase: {
    subject: 'A child-safety case needs review',
    text: 'A case that may involve someone under 18 has entered the moderation queue. Open the moderator screen.',
  },
  overdueQueueItems: {
    subject: 'Moderation items are overdue',
    text: 'The moderation queue holds items that have been open for 12 hours. Open the moderator screen.',
  },
  signInMailVolume: {
    subject: 'Sign-in mail is near its hourly limit',
    text: 'Sign-in mail is near SIGN_IN_MAILS_PER_HOUR. Check for abuse, and raise the setting if the traffic is real.',
  },
};

export type OperatorAlertKind = keyof typeof ALERT_TEXTS;

/** Mails config.operatorAlertEmail. A failure is logged and returns false. Call it outside a transaction. */
export async function sendOperatorAlert({ adapters }: ServerContext, kind: OperatorAlertKind): Promise<boolean> {
  const { subject, text } = ALERT_TEXTS[kind];
  try {
    await adapters.mailSender.send({
      to: adapters.config.operatorAlertEmail,
      subject: `Nearlight alert: ${subject}`,
      text,
      html: `<p>${text}</p>`,
    });
    return true;
  } catch (error) {
    logError('sendOperatorAlert', error);
    return false;
  }
}
