import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';

const VARIANT_CLASS_NAMES = {
  primary: 'bg-primary text-onPrimary shadow-button',
  secondary: 'bg-primaryContainer text-onPrimaryContainer',
  outline: 'border border-border bg-surface text-text',
  ghost: 'text-primary hover:bg-surfaceMuted',
  danger: 'bg-danger text-onDanger',
  dangerSoft: 'bg-dangerContainer text-onDangerContainer',
};

const SIZE_CLASS_NAMES = {
  large: 'min-h-14 rounded-button px-6 text-base',
  medium: 'min-h-12 rounded-button px-4',
  small: 'min-h-11 rounded-full px-4 text-sm',
};

interface ButtonProps extends Omit<ComponentProps<'button'>, 'children'> {
  label: string;
  icon?: IconType;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  size?: keyof typeof SIZE_CLASS_NAMES;
  isLoading?: boolean;
  /** The letter that also presses the button. */
  shortcut?: string;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  shortcut,
  className = '',
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-busy={isLoading}
      aria-keyshortcuts={shortcut}
      className={`inline-flex items-center justify-center gap-2 font-bold transition-[filter] hover:brightness-95 active:brightness-90 disabled:opacity-50 ${VARIANT_CLASS_NAMES[variant]} ${SIZE_CLASS_NAMES[size]} ${className}`}
      {...props}
    >
      {isLoading && (
        <span className="size-4 rounded-full border-2 border-[currentColor] border-r-transparent motion-safe:animate-spin" />
      )}
      {!isLoading && Icon && <Icon aria-hidden className="shrink-0" size={18} />}
      {label}
      {shortcut && <KeyHint letter={shortcut} />}
    </button>
  );
}

export function KeyHint({ letter }: { letter: string }) {
  return (
    <kbd
      aria-hidden
      className="hidden size-5 shrink-0 items-center justify-center rounded-md font-sans text-xs font-semibold ring-1 ring-borderStrong/60 xl:inline-flex"
    >
      {letter}
    </kbd>
  );
}
