import { emailAddressSchema } from '@nearlight/common';
import { useState, type FormEvent } from 'react';
import { IoPeople, IoSearch } from 'react-icons/io5';
import useSWR from 'swr';
import { AccountButton } from '../../components/moderation/AccountButton';
import { UserRow } from '../../components/moderation/UserRow';
import { Button } from '../../components/shared/Button';
import { PageTitle, ScrollPage } from '../../components/shared/layout';
import { EmptyState, ErrorState, SkeletonList } from '../../components/shared/states';
import { TextField } from '../../components/shared/TextField';
import { PUBLIC_TEXT } from '../../constants/publicText';
import { callApi } from '../../services/callApi';

function NoUsersState({ isSearch }: { isSearch: boolean }) {
  return isSearch ? (
    <EmptyState
      icon={IoSearch}
      title="No match"
      message="No suspended account uses that address. If they deleted it, ask them to sign in once."
    />
  ) : (
    <EmptyState
      icon={IoPeople}
      title="Nobody is suspended"
      message="Members that you suspend appear here, and can be reinstated."
    />
  );
}

/** Renders the page after it too, so that a changed cursor reloads the later pages and no row repeats or drops out. */
function SuspendedPage({ email, cursor }: { email: string | undefined; cursor: string | null }) {
  const [isNextPageOpen, setIsNextPageOpen] = useState(false);
  const { data, error, mutate } = useSWR(
    ['suspended', email, cursor],
    // The Firebase SDK would send an undefined email as null.
    () => callApi('listSuspendedUsers', email === undefined ? { cursor } : { email }),
    { keepPreviousData: true },
  );

  if (data === undefined) return error ? <ErrorState onRetry={() => void mutate()} /> : <SkeletonList count={3} />;
  if (data.users.length === 0) return cursor === null && <NoUsersState isSearch={email !== undefined} />;
  return (
    <>
      <ul className="flex flex-col gap-3">
        {data.users.map((user) => (
          <UserRow
            key={user.id}
            userId={user.id}
            user={user}
            detail={user.suspensionReason}
            action={<AccountButton user={user} />}
          />
        ))}
      </ul>
      {data.nextCursor !== null &&
        (isNextPageOpen ? (
          <SuspendedPage email={email} cursor={data.nextCursor} />
        ) : (
          <Button variant="secondary" label="Show more" onClick={() => setIsNextPageOpen(true)} />
        ))}
    </>
  );
}

export function SuspendedScreen() {
  const [typedEmail, setTypedEmail] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const [email, setEmail] = useState<string>();

  function handleSearch(event: FormEvent): void {
    event.preventDefault();
    const result = emailAddressSchema.safeParse(typedEmail);
    setIsInvalid(!result.success && typedEmail.trim() !== '');
    setEmail(result.data);
  }

  return (
    <ScrollPage>
      <PageTitle title="Suspended" subtitle="Members who can’t use Nearlight until you reinstate them" />
      <form role="search" noValidate onSubmit={handleSearch} className="flex items-start gap-3">
        <TextField
          label="Find an appeal by e-mail"
          inputMode="email"
          autoComplete="off"
          value={typedEmail}
          onChange={setTypedEmail}
          error={isInvalid ? PUBLIC_TEXT.en.signIn.emailInvalid : undefined}
        />
        <Button type="submit" variant="secondary" icon={IoSearch} label="Find" className="mt-7 h-[52px]" />
      </form>
      <SuspendedPage key={email} email={email} cursor={null} />
    </ScrollPage>
  );
}
