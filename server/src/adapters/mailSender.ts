export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export class RecipientRejectedError extends Error {
  override readonly name = 'RecipientRejectedError';
}

export interface MailSender {
  /** Throws RecipientRejectedError if the address cannot receive mail. Any other error is the mail service's. */
  send(mail: Mail): Promise<void>;
}
