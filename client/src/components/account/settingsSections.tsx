import type { ReactElement } from 'react';
import type { account } from '../../locales/en/account';
import { PasskeysRow } from '../auth/PasskeysRow';
import { BlockedListRow } from '../moderation/safetyRows';
import { NotificationSettingsRow } from '../notifications/NotificationSettingsRow';
import { PaidSwitchRow } from '../profile/PaidSwitchRow';
import { ProfileColourRow } from '../profile/ProfileColourRow';
import { DismissalsRow } from '../pulse/DismissalsRow';
import { DeleteAccountRow, DownloadDataRow } from './accountRows';
import { LanguageRow } from './LanguageRow';
import { HelpRow, LegalRow } from './linkRows';

interface SettingsSection {
  /** The key of the section's title. */
  id: keyof typeof account.settings.sections;
  /** Each row owns its state and its action. */
  rows: ReactElement[];
}

export const SETTINGS_SECTIONS: SettingsSection[] = [
  {
    id: 'visibility',
    rows: [
      <PaidSwitchRow key="invisible" setting="invisible" />,
      <PaidSwitchRow key="appearOffline" setting="appearOffline" />,
      <PaidSwitchRow key="verifiedOnlySparks" setting="verifiedOnlySparks" />,
      <ProfileColourRow key="colour" />,
    ],
  },
  {
    id: 'preferences',
    rows: [
      <NotificationSettingsRow key="notifications" />,
      <LanguageRow key="language" />,
      <DismissalsRow key="dismissals" />,
    ],
  },
  { id: 'safety', rows: [<BlockedListRow key="blocked" />, <HelpRow key="help" />] },
  {
    id: 'legal',
    rows: [
      <LegalRow key="terms" name="terms" />,
      <LegalRow key="privacy" name="privacy" />,
      <LegalRow key="childSafety" name="childSafety" />,
    ],
  },
  {
    id: 'account',
    rows: [<PasskeysRow key="passkeys" />, <DownloadDataRow key="export" />, <DeleteAccountRow key="delete" />],
  },
];
