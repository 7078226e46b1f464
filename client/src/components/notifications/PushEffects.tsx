import { useEffect } from 'react';
import { startSeenTracking } from '../../services/push/pushPresentation';
import { handlePendingResponse } from '../../services/push/pushResponses';
import { usePushStore } from '../../stores/pushStore';

/** Runs the push logic that needs the navigator of an active account. */
export function PushEffects() {
  const pendingResponse = usePushStore((state) => state.pendingResponse);

  useEffect(() => startSeenTracking(), []);
  useEffect(() => {
    if (pendingResponse !== null) void handlePendingResponse();
  }, [pendingResponse]);

  return null;
}
