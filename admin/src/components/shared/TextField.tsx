import { useId, type ComponentProps } from 'react';
import { IoAlertCircle } from 'react-icons/io5';

export const INPUT_CLASS_NAME =
  'w-full rounded-input border border-borderStrong bg-surface px-4 text-base placeholder:text-textMuted focus-visible:outline-offset-[-1px] aria-[invalid=true]:border-danger';

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'onChange'> {
  label: string;
  error?: string;
  onChange: (value: string) => void;
}

export function FieldError({ id, message }: { id?: string; message: string | undefined }) {
  if (message === undefined) return null;
  return (
    <p id={id} role="alert" className="flex gap-1.5 text-sm font-semibold text-danger">
      <IoAlertCircle aria-hidden size={18} className="mt-px shrink-0" />
      {message}
    </p>
  );
}

export function TextField({ label, error, onChange, className = '', ...props }: TextFieldProps) {
  const id = useId();
  return (
    <div className="flex min-w-0 flex-1 flex-col gap-2">
      <label htmlFor={id} className="text-sm font-semibold">
        {label}
      </label>
      <input
        id={id}
        aria-invalid={error !== undefined}
        aria-describedby={error && `${id}-error`}
        autoCapitalize="none"
        spellCheck={false}
        className={`h-[52px] ${INPUT_CLASS_NAME} ${className}`}
        onChange={(event) => onChange(event.target.value)}
        {...props}
      />
      <FieldError id={`${id}-error`} message={error} />
    </div>
  );
}
