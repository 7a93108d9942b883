import { useEffect, useState } from 'react';

import type { Services } from '../services/Services';
import { useServices } from '../services/ServicesContext';
import { SETTINGS_FORMAT, WHEEL_FORMAT } from '../store/persistence/storedFormats';
import { type ReadFault, readStoredState } from '../store/persistence/storedState';
import { createPersistedStore, type PersistedStore, type UserData } from '../store/store';

const SLOW_READ_MS = 5_000;

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; readFault: ReadFault<object> }
  | { status: 'ready'; persistedStore: PersistedStore };

async function readUserData({ storage }: Services): Promise<UserData | ReadFault<object>> {
  const [wheel, settings] = await Promise.all([
    readStoredState(storage, WHEEL_FORMAT),
    readStoredState(storage, SETTINGS_FORMAT),
  ]);
  if ('fault' in wheel) {
    return wheel;
  }
  return 'fault' in settings ? settings : { wheel, settings };
}

/** The store, and with it any write, exists only after the stored data has been validated. */
export function useStoreLoader(): { loadState: LoadState; retryLoad: () => void } {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    let isSuperseded = false;
    // The read continues, and its result replaces this state.
    const slowReadTimer = setTimeout(() => {
      setLoadState({ status: 'failed', readFault: { fault: 'slowRead', format: WHEEL_FORMAT } });
    }, SLOW_READ_MS);

    readUserData(services).then(result => {
      clearTimeout(slowReadTimer);
      if (isSuperseded) {
        return;
      }
      setLoadState(
        'fault' in result
          ? { status: 'failed', readFault: result }
          : { status: 'ready', persistedStore: createPersistedStore(services, result) },
      );
    });

    return () => {
      isSuperseded = true;
      clearTimeout(slowReadTimer);
    };
  }, [services, attemptCount]);

  function retryLoad(): void {
    setLoadState({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }

  return { loadState, retryLoad };
}
