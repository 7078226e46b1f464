import { ApiError } from '@nearlight/common';
import { useEffect, useRef, useState } from 'react';
import { SessionEndedError } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import { logUnexpectedError } from '../../core/logError';
import { showToast } from '../../core/toastStore';

/**
 * Tracks an asynchronous action that a control starts. A call while the action is pending is ignored. If its sheet or
 * screen has unmounted by the time that it fails, a toast shows the error.
 */
export function useAction<Arguments extends unknown[]>(action: (...args: Arguments) => Promise<unknown>) {
  const [state, setState] = useState<{ isPending: boolean; error: unknown }>({ isPending: false, error: null });
  // `state.isPending` is still false for a second tap in the same frame.
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function executeAction(args: Arguments) {
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
    } catch (error) {
      // errorText names the cause of a rejection only.
      if (!(error instanceof ApiError)) logUnexpectedError('An action failed.', error);
      const isVisibleError = !(error instanceof SessionEndedError);
      if (isVisibleError && !isMountedRef.current) showToast(getErrorText(error), { tone: 'error' });
      setState({ isPending: false, error: isVisibleError ? error : null });
    }
    isPendingRef.current = false;
  }

  return {
    ...state,
    errorText: state.error === null ? null : getErrorText(state.error),
    run: (...args: Arguments): void => {
      if (!isPendingRef.current) void executeAction(args);
    },
    clearError: () => setState((currentState) => ({ ...currentState, error: null })),
  };
}
