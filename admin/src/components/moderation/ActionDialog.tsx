import {
  ApiError,
  countStoredCharacters,
  TEXT_LIMITS,
  validateText,
  type HideScope,
  type ModeratorAction,
} from '@nearlight/common';
import { useEffect, useId, useRef, useState, type KeyboardEvent } from 'react';
import { ACTIONS } from '../../constants/labels';
import { useSubmit } from '../../hooks/useSubmit';
import { getErrorText } from '../../services/errorText';
import { Button } from '../shared/Button';
import { IconTile } from '../shared/Tag';
import { FieldError, INPUT_CLASS_NAME } from '../shared/TextField';
import { HideScopeField } from './HideScopeField';

export interface ActionRequest {
  action: ModeratorAction;
  /** Follows the action's verb in the title. */
  subject: string;
  /** Replaces the action's usual consequence. */
  consequence?: string;
  note?: string;
  /** Asks whether to hide the profile, the reported messages or both. */
  hasScopeChoice?: boolean;
  submit: (reason: string, requestId: string, scope: HideScope) => Promise<unknown>;
}

interface ActionDialogProps {
  request: ActionRequest;
  onComplete: () => void;
  onClose: () => void;
}

export function ActionDialog({ request, onComplete, onClose }: ActionDialogProps) {
  const { action, subject, note, hasScopeChoice = false, submit } = request;
  const { verb, icon, tone, consequence, commonReasons } = ACTIONS[action];
  const id = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const [requestId] = useState(() => crypto.randomUUID());
  const [reason, setReason] = useState('');
  const [scope, setScope] = useState<HideScope>(hasScopeChoice ? 'targetAndMessages' : 'target');

  useEffect(() => {
    dialogRef.current?.showModal();
    inputRef.current?.focus();
  }, []);

  const { handleSubmit, isPending, error } = useSubmit(async () => {
    const textError = validateText(reason, 'moderatorReason');
    if (textError !== null) throw new ApiError(textError.reason, 'reason is invalid.');
    await submit(reason, requestId, scope);
    onComplete();
    dialogRef.current?.close();
  });

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    handleSubmit();
  }

  function selectReason(commonReason: string): void {
    setReason(commonReason);
    inputRef.current?.focus();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={`${id}-title`}
      // A sent decision cannot be cancelled, and its failure must be seen.
      onCancel={(event) => isPending && event.preventDefault()}
      onClose={onClose}
      className="w-full max-w-lg rounded-card bg-surface p-6 text-text shadow-floating backdrop:bg-scrim/60 max-sm:mb-0 max-sm:rounded-b-none"
    >
      <form onSubmit={handleSubmit} className="flex flex-col gap-4">
        <div className="flex items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <h2 id={`${id}-title`} className="user-text font-serif text-2xl font-normal">
            {verb} <bdi>{subject}</bdi>?
          </h2>
        </div>
        <p className="text-textMuted">
          {request.consequence ?? consequence} {note}
        </p>
        {hasScopeChoice && <HideScopeField value={scope} onChange={setScope} />}

        <div className="flex flex-col gap-2">
          <div className="flex items-baseline justify-between">
            <label htmlFor={`${id}-reason`} className="text-sm font-semibold">
              Reason
            </label>
            <span className="text-xs text-textMuted">
              {countStoredCharacters(reason, TEXT_LIMITS.moderatorReason.isMultiline)} /{' '}
              {TEXT_LIMITS.moderatorReason.maximum}
            </span>
          </div>
          <textarea
            ref={inputRef}
            id={`${id}-reason`}
            rows={2}
            value={reason}
            onChange={(event) => setReason(event.target.value)}
            onKeyDown={handleKeyDown}
            className={`resize-none py-3 ${INPUT_CLASS_NAME}`}
          />
          <FieldError message={error === undefined ? undefined : getErrorText(error)} />
        </div>
        <div role="group" aria-label="Common reasons" className="flex flex-wrap gap-2">
          {commonReasons.map((commonReason) => (
            <button
              key={commonReason}
              type="button"
              aria-pressed={reason === commonReason}
              onClick={() => selectReason(commonReason)}
              className="min-h-10 rounded-full border border-border px-3.5 text-[13px] font-semibold hover:bg-surfaceMuted aria-pressed:border-primary aria-pressed:bg-primaryContainer aria-pressed:text-onPrimaryContainer"
            >
              {commonReason}
            </button>
          ))}
        </div>

        <div className="mt-2 grid grid-cols-2 gap-3">
          <Button variant="outline" label="Cancel" disabled={isPending} onClick={() => dialogRef.current?.close()} />
          <Button type="submit" variant={tone === 'danger' ? 'danger' : 'primary'} label={verb} isLoading={isPending} />
        </div>
      </form>
    </dialog>
  );
}
