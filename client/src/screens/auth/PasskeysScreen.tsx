import { useTranslation } from 'react-i18next';
import { PasskeyList } from '../../components/auth/PasskeyList';
import {
  Button,
  EmptyState,
  FieldError,
  ListNotice,
  ListPlaceholder,
  Note,
  ScrollScreen,
  StackHeader,
  Text,
} from '../../components/shared';
import { usePasskeyRegistration } from '../../hooks/auth/usePasskeyAction';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { arePasskeysSupported, passkeyList } from '../../services/auth/passkeys';

function AddPasskeyFooter() {
  const { t } = useTranslation();
  const { run, isPending, errorText } = usePasskeyRegistration();

  if (!arePasskeysSupported()) return <Note icon="information-circle-outline" text={t('auth.passkeys.unsupported')} />;
  return (
    <>
      {errorText !== null && <FieldError message={errorText} />}
      <Button label={t('auth.passkeys.add')} icon="finger-print" isLoading={isPending} onPress={run} />
    </>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  usePagedList(passkeyList, null, { maxAgeMs: 0 });
  const passkeys = passkeyList.useStore(({ items }) => items);
  const isLoaded = passkeyList.useStore(({ syncedAt }) => syncedAt !== null);

  return (
    <ScrollScreen header={<StackHeader title={t('auth.passkeys.title')} />} footer={isLoaded && <AddPasskeyFooter />}>
      <ListNotice list={passkeyList} />
      {passkeys.length === 0 ? (
        <ListPlaceholder list={passkeyList} className="">
          <EmptyState
            illustration="passkey"
            title={t('auth.passkeys.emptyTitle')}
            message={t('auth.passkeys.explanation')}
          />
        </ListPlaceholder>
      ) : (
        <>
          <Text color="textMuted">{t('auth.passkeys.explanation')}</Text>
          <PasskeyList passkeys={passkeys} />
        </>
      )}
    </ScrollScreen>
  );
}
