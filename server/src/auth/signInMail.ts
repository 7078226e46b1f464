import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS, type Locale } from '@nearlight/common';
import type { Mail } from '../adapters/mailSender';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const MAIL_TEXTS: Record<Locale, { subject: string; introduction: string; note: string }> = {
  en: {
    subject: 'Your Nearlight code',
    introduction: 'Enter this code to sign in to Nearlight:',
    note: `It works once, for ${LIFETIME_MINUTES} minutes. Never share it. If you didn’t ask for it, you can ignore this e-mail.`,
  },
  de: {
    subject: 'Dein Nearlight-Code',
    introduction: 'Gib diesen Code ein, um dich bei Nearlight anzumelden:',
    note: `Er gilt einmal, für ${LIFETIME_MINUTES} Minuten. Gib ihn nie weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
  },
};

/** The body holds nothing that the requester typed. */
export function createSignInMail(email: string, code: string, locale: Locale): Mail {
  const { subject, introduction, note } = MAIL_TEXTS[locale];
  return {
    to: email,
    subject,
    text: `${introduction}\n\n${code}\n\n${note}\n`,
    html: `<div lang="${locale}" style="max-width:420px;margin:auto;padding:24px;font:16px/1.5 sans-serif">
<h1 style="font:28px Georgia,serif">Nearlight</h1>
<p>${introduction}</p>
<p style="font-size:36px;font-weight:700;letter-spacing:8px">${code}</p>
<p style="font-size:14px">${note}</p>
</div>`,
  };
}
