import { idSchema } from '@nearlight/common';
import { IoLockClosed, IoPerson } from 'react-icons/io5';
import { AccountButton } from '../../components/moderation/AccountButton';
import { HeldEvidence } from '../../components/moderation/HeldEvidence';
import { HiddenContentSection } from '../../components/moderation/HiddenContentSection';
import { HistorySection } from '../../components/moderation/HistorySection';
import { HoldSection } from '../../components/moderation/HoldSection';
import { UserHeader } from '../../components/moderation/UserHeader';
import { PageTitle, ScrollPage, Section } from '../../components/shared/layout';
import { EmptyState, ErrorState, SkeletonList } from '../../components/shared/states';
import { useHold } from '../../hooks/useHold';
import { useModeratedUser } from '../../hooks/useModeratedUsers';
import { getModeratorId } from '../../services/services';

function UnknownUserState() {
  return (
    <EmptyState
      icon={IoPerson}
      title="No such member"
      message="The account has been erased, or the link is incomplete."
    />
  );
}

function UserDetails({ userId }: { userId: string }) {
  const { user, error, retry } = useModeratedUser(userId);
  const hold = useHold(userId);
  if (user === undefined) return error ? <ErrorState onRetry={retry} /> : <SkeletonList count={3} />;
  // A hold outlives the account.
  if (user === null && !hold) return hold === null ? <UnknownUserState /> : <SkeletonList count={3} />;

  return (
    <>
      <UserHeader userId={userId} user={user} action={user && <AccountButton user={user} />} />
      {user?.bio && (
        <Section title="Bio">
          <p className="user-text font-serif text-lg font-normal">{user.bio}</p>
        </Section>
      )}
      <HiddenContentSection userId={userId} />
      <HoldSection userId={userId} />
      {hold && <HeldEvidence userId={userId} />}
      <HistorySection userId={userId} />
    </>
  );
}

export function UserScreen({ userId }: { userId: string }) {
  function renderUser() {
    if (userId === getModeratorId()) {
      return (
        <EmptyState
          icon={IoLockClosed}
          title="This is your own account"
          message="Only other moderators see its reports and history."
        />
      );
    }
    return idSchema.safeParse(userId).success ? <UserDetails userId={userId} /> : <UnknownUserState />;
  }

  return (
    <ScrollPage>
      <PageTitle title="Member" subtitle="Moderators never see a location, a birth date or unreported messages" />
      {renderUser()}
    </ScrollPage>
  );
}
