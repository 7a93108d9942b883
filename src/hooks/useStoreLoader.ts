import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { type ReadFailure, readUserData, type UserData } from '../store/persistence';
import { createPersistedStore, type PersistedStore } from '../store/store';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; readFailure: ReadFailure }
  | { status: 'ready'; persistedStore: PersistedStore };

/** The store, and with it any write, exists only after the stored data has been validated. */
export function useStoreLoader(): { loadState: LoadState; retryLoad: () => void } {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    let isSuperseded = false;

    function handleResult(result: UserData | ReadFailure): void {
      if (isSuperseded) {
        return;
      }
      setLoadState(
        'reason' in result
          ? { status: 'failed', readFailure: result }
          : { status: 'ready', persistedStore: createPersistedStore(services, result) },
      );
    }

    // A slow read continues after it is reported, and its result replaces the report.
    readUserData(services.storage, handleResult).then(handleResult);

    return () => {
      isSuperseded = true;
    };
  }, [services, attemptCount]);

  function retryLoad(): void {
    setLoadState({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }

  return { loadState, retryLoad };
}
