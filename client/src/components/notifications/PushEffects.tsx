import { useEffect } from 'react';
import { startSeenTracking } from '../../services/notifications/pushPresentation';
import { handlePendingResponse } from '../../services/notifications/pushResponses';
import { startSystemNotificationSync } from '../../services/notifications/systemNotifications';
import { usePushStore } from '../../stores/notifications/pushStore';

/** Runs the push logic that needs the navigator of an active account. */
export function PushEffects() {
  const pendingResponse = usePushStore((state) => state.pendingResponse);

  useEffect(() => startSeenTracking(), []);
  useEffect(() => startSystemNotificationSync(), []);
  useEffect(() => {
    if (pendingResponse !== null) void handlePendingResponse();
  }, [pendingResponse]);

  return null;
}
