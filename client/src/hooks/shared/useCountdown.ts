import { SECOND_MS } from '@nearlight/common';
import { useEffect, useState } from 'react';

/** Counts down from durationMs, starting at mount. It reads the clock, so time in the background counts. */
export function useCountdown(durationMs: number) {
  const [startedAt, setStartedAt] = useState(() => Date.now());
  const [now, setNow] = useState(startedAt);
  const remainingSeconds = Math.max(0, Math.ceil((durationMs - Math.max(0, now - startedAt)) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
