import { useState, type FormEvent } from 'react';

/** Runs `submit` once at a time. Unlike a form action, it leaves the typed text in place after a failure. */
export function useSubmit(submit: () => Promise<unknown>) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  function handleSubmit(event?: FormEvent): void {
    event?.preventDefault();
    if (isPending) return;
    setIsPending(true);
    setError(undefined);
    submit()
      .catch(setError)
      .finally(() => setIsPending(false));
  }

  return { handleSubmit, isPending, error };
}
