import { ListRow, RowGroup } from '@nearlight/client/src/components/shared';
import { formatClockTime } from '@nearlight/client/src/locales/format';
import { useEffect, useState } from 'react';
import { callDevServer, extractSignInCode, type Mail } from '../../devApi';
import { DEV_HOST } from '../devHost';

const VISIBLE_MAIL_COUNT = 4;

export function InboxSection() {
  const [mails, setMails] = useState<Mail[]>([]);
  const [errorText, setErrorText] = useState<string>();

  useEffect(() => {
    callDevServer(DEV_HOST, 'listMails', {}).then(setMails, (error: unknown) => setErrorText(String(error)));
  }, []);

  return (
    <RowGroup title="Mail inbox" footnote={errorText}>
      {mails.length === 0 && <ListRow icon="mail-outline" title="No mail yet" subtitle="Sign-in codes arrive here." />}
      {mails.slice(0, VISIBLE_MAIL_COUNT).map((mail) => (
        <ListRow
          key={`${mail.to} ${mail.receivedAt}`}
          icon="mail-outline"
          title={extractSignInCode(mail) ?? mail.subject}
          subtitle={mail.to}
          value={formatClockTime(mail.receivedAt)}
        />
      ))}
    </RowGroup>
  );
}
