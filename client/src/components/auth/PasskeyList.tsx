import type { Passkey } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toastStore';
import { useAction } from '../../hooks/shared/useAction';
import { useNow } from '../../hooks/shared/useNow';
import { formatDate, formatRelativeTime } from '../../locales/format';
import { deletePasskey } from '../../services/auth/passkeys';
import { ConfirmSheet, IconButton, ListRow, RowGroup, SheetPresence } from '../shared';

function RemovePasskeySheet({ passkey, onClose }: { passkey: Passkey; onClose: () => void }) {
  const { t } = useTranslation();
  const removal = useAction(async () => {
    await deletePasskey(passkey.id);
    onClose();
    showToast(t('auth.passkeys.removed'));
  });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('auth.passkeys.removeTitle')}
      subtitle={passkey.providerName ?? undefined}
      message={t('auth.passkeys.removeMessage')}
      confirmLabel={t('auth.passkeys.remove')}
      isLoading={removal.isPending}
      error={removal.errorText}
      onConfirm={removal.run}
      onClose={onClose}
    />
  );
}

function PasskeyRow({ passkey, onRemove }: { passkey: Passkey; onRemove: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const name = passkey.providerName ?? t('auth.passkeys.unnamed');
  const addedText = t('auth.passkeys.addedOn', { date: formatDate(passkey.createdAt, { dateStyle: 'medium' }) });
  const usedText =
    passkey.lastUsedAt === null
      ? t('auth.passkeys.neverUsed')
      : t('auth.passkeys.lastUsed', { time: formatRelativeTime(passkey.lastUsedAt, now) });

  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={`${addedText}\n${usedText}`}
      trailing={<IconButton icon="trash-outline" label={t('auth.passkeys.removeLabel', { name })} onPress={onRemove} />}
    />
  );
}

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }) {
  const { t } = useTranslation();
  const [selectedPasskey, setSelectedPasskey] = useState<Passkey | null>(null);

  return (
    <>
      <RowGroup title={t('auth.passkeys.listTitle')} footnote={t('auth.passkeys.emailNote')}>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => setSelectedPasskey(passkey)} />
        ))}
      </RowGroup>
      <SheetPresence>
        {selectedPasskey && <RemovePasskeySheet passkey={selectedPasskey} onClose={() => setSelectedPasskey(null)} />}
      </SheetPresence>
    </>
  );
}
