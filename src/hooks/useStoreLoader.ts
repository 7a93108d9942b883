import { useEffect, useState } from 'react';

import type { KeyValueStorage } from '../services/Services';
import { useServices } from '../services/ServicesContext';
import {
  SETTINGS_FORMAT,
  type StoredFormat,
  WHEEL_FORMAT,
} from '../store/persistence/storedFormats';
import {
  type ReadFailure,
  readStoredState,
  type StoredState,
} from '../store/persistence/storedState';
import { createPersistedStore, type PersistedStore, type UserData } from '../store/store';

const SLOW_READ_MS = 5_000;

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; readFailure: ReadFailure<object> }
  | { status: 'ready'; persistedStore: PersistedStore };

async function readUserData(
  storage: KeyValueStorage,
  onSlowRead: (failure: ReadFailure<object>) => void,
): Promise<UserData | ReadFailure<object>> {
  async function readSlice<State extends object>(
    format: StoredFormat<State>,
  ): Promise<StoredState<State> | ReadFailure<State>> {
    const timer = setTimeout(() => onSlowRead({ reason: 'slowRead', format }), SLOW_READ_MS);
    const result = await readStoredState(storage, format);
    clearTimeout(timer);
    return result;
  }

  const wheel = await readSlice(WHEEL_FORMAT);
  if ('reason' in wheel) {
    return wheel;
  }
  const settings = await readSlice(SETTINGS_FORMAT);
  return 'reason' in settings ? settings : { wheel, settings };
}

/** The store, and with it any write, exists only after the stored data has been validated. */
export function useStoreLoader(): { loadState: LoadState; retryLoad: () => void } {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    let isSuperseded = false;

    function handleResult(result: UserData | ReadFailure<object>): void {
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
