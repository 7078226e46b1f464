import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { RelativeTime } from '../shared/RelativeTime';
import { IconTile, type Tone } from '../shared/Tag';

interface EventRowProps {
  icon: IconType;
  tone: Tone;
  title: ReactNode;
  source: string;
  timestamp: number;
  text?: string | null;
}

/** A report, a flag or a decision in a list. */
export function EventRow({ icon, tone, title, source, timestamp, text }: EventRowProps) {
  return (
    <li className="flex gap-3 py-3.5 first:pt-0 last:pb-0">
      <IconTile icon={icon} tone={tone} />
      <div className="min-w-0 flex-1">
        <div className="flex items-baseline justify-between gap-3 text-[13px] text-textMuted">
          <p className="user-text text-[15px] font-bold text-text">{title}</p>
          <RelativeTime timestamp={timestamp} />
        </div>
        <p className="text-[13px] text-textMuted">{source}</p>
        {text && <p className="user-text mt-1.5 text-sm">“{text}”</p>}
      </div>
    </li>
  );
}
