import { useEffect, useEffectEvent } from 'react';

/** Calls the handler of a pressed letter, unless the moderator is typing or a dialog is open. */
export function useShortcuts(handlersByKey: Record<string, (() => void) | undefined>): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handleKey = handlersByKey[event.key.toLowerCase()];
    if (handleKey === undefined || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('dialog[open], input:focus, textarea:focus') !== null) return;
    event.preventDefault();
    handleKey();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
