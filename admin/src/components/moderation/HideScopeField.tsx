import type { HideScope } from '@nearlight/common';

const OPTIONS: { scope: HideScope; label: string }[] = [
  { scope: 'targetAndMessages', label: 'Their profile and their reported messages' },
  { scope: 'messages', label: 'Only their reported messages' },
  { scope: 'target', label: 'Only their profile' },
];

export function HideScopeField({ value, onChange }: { value: HideScope; onChange: (scope: HideScope) => void }) {
  return (
    <fieldset className="flex flex-col gap-1.5">
      <legend className="mb-2 text-sm font-semibold">What to hide</legend>
      {OPTIONS.map(({ scope, label }) => (
        <label
          key={scope}
          className="flex min-h-11 cursor-pointer items-center gap-3 rounded-input border border-border px-3.5 py-1 text-sm font-semibold has-[:checked]:border-primary has-[:checked]:bg-primaryContainer"
        >
          <input
            type="radio"
            name="hideScope"
            checked={scope === value}
            onChange={() => onChange(scope)}
            className="size-4 shrink-0 accent-primary"
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
