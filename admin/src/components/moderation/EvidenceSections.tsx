import { parseProfileText, type ModeratedUser, type QueueGroup, type Report } from '@nearlight/common';
import { TARGET_TYPES } from '../../constants/labels';
import { formatCount, formatDateTime } from '../../services/format';
import { Section } from '../shared/layout';
import { ContentBody } from './ContentBody';
import { HiddenContentSection } from './HiddenContentSection';

export function Conversation({ evidence: { entries, profile } }: { evidence: NonNullable<Report['evidence']> }) {
  const authorName = profile?.displayName ?? 'Reported member';
  return (
    <ol className="flex flex-col gap-1.5">
      {entries.map((entry, index) => {
        const { isByAuthor, createdAt } = entry;
        const bubbleClassName = isByAuthor ? 'rounded-bl-md bg-primaryContainer' : 'rounded-br-md bg-surfaceNeutral';
        return (
          <li
            key={index}
            className={`flex max-w-[85%] flex-col gap-1 ${isByAuthor ? 'items-start' : 'items-end self-end'}`}
          >
            {entries[index - 1]?.isByAuthor !== isByAuthor && (
              <p className="mt-1.5 text-xs text-textMuted">
                <bdi className="font-bold">{isByAuthor ? authorName : 'Reporter'}</bdi> · {formatDateTime(createdAt)}
              </p>
            )}
            <div className={`max-w-full rounded-[20px] px-4 py-2.5 ${bubbleClassName}`}>
              <ContentBody content={entry} />
            </div>
          </li>
        );
      })}
    </ol>
  );
}

export function ProfileQuote({ displayName, bio }: { displayName: string; bio: string }) {
  return (
    <div>
      <p className="user-text text-base font-bold">{displayName}</p>
      {bio !== '' && <p className="user-text mt-1 font-serif text-lg font-normal">{bio}</p>}
    </div>
  );
}

/** Several reports usually hold the same copy, which is shown once. */
function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

function getProfileNote(flag: QueueGroup['flag']): string {
  if (flag === undefined) return 'As it was reported';
  return flag.isRewrite ? 'Hidden until you approve it' : 'As it was flagged';
}

function UserEvidence({ group: { reports, flag }, user }: EvidenceSectionsProps) {
  const profiles = removeDuplicates([
    ...(flag ? [parseProfileText(flag.text)] : []),
    ...reports.flatMap(({ evidence }) => evidence?.profile ?? []),
  ]);
  const currentProfile = user?.displayName ? { displayName: user.displayName, bio: user.bio ?? '' } : undefined;
  const isEdited = currentProfile && removeDuplicates([...profiles, currentProfile]).length > profiles.length;

  return (
    <>
      {reports.map((report) => (
        <ConversationSection key={report.id} report={report} />
      ))}
      <Section title={flag?.isRewrite ? 'Rewritten profile' : 'Profile'} note={getProfileNote(flag)}>
        {profiles.map((profile, index) => (
          <ProfileQuote key={index} {...profile} />
        ))}
        {profiles.length === 0 && <p className="text-textMuted">The account was deleted before this report.</p>}
      </Section>
      {flag?.isRewrite && <HiddenContentSection userId={flag.authorId} />}
      {isEdited && (
        <Section title="Profile now" note="Edited since">
          <ProfileQuote {...currentProfile} />
        </Section>
      )}
    </>
  );
}

function ConversationSection({ report: { evidence } }: { report: Report }) {
  if (evidence === null || evidence.entries.length === 0) return null;
  return (
    <Section
      title="Conversation"
      note={`The last ${formatCount(evidence.entries.length, 'message')} before the report`}
    >
      <Conversation evidence={evidence} />
    </Section>
  );
}

function listContentEntries({ target, reports, flag }: QueueGroup) {
  // The reply that a Spark shows can change between two reports.
  if (target.targetType === 'spark' && reports.length > 0) {
    return removeDuplicates(reports.flatMap(({ evidence }) => evidence?.entries ?? []));
  }
  // Other content cannot be edited, so the oldest copy stands for all. A report's copy of media outlasts the original.
  const flagEntries = flag ? [{ ...flag, kind: flag.mediaKey ? ('image' as const) : ('text' as const) }] : [];
  return reports[0]?.evidence?.entries ?? flagEntries;
}

interface EvidenceSectionsProps {
  group: QueueGroup;
  user: ModeratedUser | null | undefined;
}

export function EvidenceSections({ group, user }: EvidenceSectionsProps) {
  const { target } = group;
  if (target.targetType === 'user') return <UserEvidence group={group} user={user} />;

  const entries = listContentEntries(group);
  return (
    <Section title={TARGET_TYPES[target.targetType].label} note={entries[0] && formatDateTime(entries[0].createdAt)}>
      {entries.map((entry, index) => (
        <ContentBody key={index} content={entry} textClassName="font-serif text-[21px] font-normal leading-snug" />
      ))}
    </Section>
  );
}
