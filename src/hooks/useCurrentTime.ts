import { useEffect, useState } from 'react';

import { useAppForeground } from './useAppForeground';
import { MINUTE_MS } from '../utils/hours/duration';

/** Returns epoch milliseconds, updated at the start of each minute and on return to the app. */
export function useCurrentTime({ isPaused = false }: { isPaused?: boolean } = {}): number {
  const [now, setNow] = useState(Date.now);

  useAppForeground(() => {
    if (!isPaused) {
      setNow(Date.now());
    }
  });

  useEffect(() => {
    if (isPaused) {
      return;
    }
    const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
    const timer = setTimeout(() => setNow(Date.now()), nextMinute - Date.now());
    return () => clearTimeout(timer);
  }, [now, isPaused]);

  return now;
}
