import { MINUTE_MS } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { formatAge, formatDateTime } from '../../services/format';

export function RelativeTime({ timestamp }: { timestamp: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <time dateTime={new Date(timestamp).toISOString()} title={formatDateTime(timestamp)} className="whitespace-nowrap">
      {formatAge(now - timestamp)}
    </time>
  );
}
