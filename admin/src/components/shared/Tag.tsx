import type { IconType } from 'react-icons';

const TONE_CLASS_NAMES = {
  neutral: 'bg-surfaceNeutral text-textMuted',
  primary: 'bg-primaryContainer text-onPrimaryContainer',
  info: 'bg-secondaryContainer text-onSecondaryContainer',
  danger: 'bg-dangerContainer text-onDangerContainer',
  urgent: 'bg-danger text-onDanger',
};

export type Tone = keyof typeof TONE_CLASS_NAMES;

export function Tag({ label, tone = 'neutral', icon: Icon }: { label: string; tone?: Tone; icon?: IconType }) {
  return (
    <span
      className={`inline-flex items-center gap-1 whitespace-nowrap rounded-full px-2.5 py-1 text-xs font-semibold ${TONE_CLASS_NAMES[tone]}`}
    >
      {Icon && <Icon aria-hidden size={13} />}
      {label}
    </span>
  );
}

export function IconTile({ icon: Icon, tone }: { icon: IconType; tone: Tone }) {
  return (
    <span
      aria-hidden
      className={`flex size-10 shrink-0 items-center justify-center rounded-input ${TONE_CLASS_NAMES[tone]}`}
    >
      <Icon size={18} />
    </span>
  );
}
