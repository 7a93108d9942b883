import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/slices/deviceSlice';

/** Calls `retry` when the connection returns, if the request `hasFailed` by then. */
export function useRetryOnReconnect(hasFailed: boolean, retry: () => unknown): void {
  const isOffline = useAppSelector(selectIsOffline);
  const wasOffline = useRef(isOffline);
  const handleReconnect = useEffectEvent(() => {
    if (hasFailed) {
      retry();
    }
  });

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      handleReconnect();
    }
    wasOffline.current = isOffline;
  }, [isOffline]);
}
