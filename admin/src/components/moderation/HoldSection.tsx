import { useHold } from '../../hooks/useHold';
import { formatDate } from '../../services/format';
import { Section } from '../shared/layout';
import { HoldButton } from './HoldButton';

export function HoldSection({ userId }: { userId: string }) {
  const hold = useHold(userId);
  if (hold === undefined) return null;
  return (
    <Section title="Child safety" note={hold ? `On hold since ${formatDate(hold.createdAt)}` : undefined}>
      <div className="flex flex-wrap items-center gap-3">
        <p className={`user-text min-w-40 flex-1 ${hold ? '' : 'text-textMuted'}`}>
          {hold?.reason ?? 'A hold keeps the evidence about this member, even if they delete their account.'}
        </p>
        <HoldButton userId={userId} action={hold ? 'liftHold' : 'placeHold'} />
      </div>
    </Section>
  );
}
