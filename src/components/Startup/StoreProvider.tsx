import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { ReadFailureScreen } from './ReadFailureScreen';
import { WriteFailureNotice } from './WriteFailureNotice';
import { useAppForeground } from '../../hooks/useAppForeground';
import { useStoreLoader } from '../../hooks/useStoreLoader';
import { WriteControlsContext } from '../../hooks/useWriteControls';
import { useServices } from '../../services/ServicesContext';
import { setOffline } from '../../store/slices/deviceSlice';
import { deleteExpiredSearches } from '../../store/slices/searchCacheSlice';
import type { PersistedStore } from '../../store/store';
import { Screen } from '../UI/Screen';

interface StoreProviderProps {
  children: ReactNode;
}

/** Renders `children` once the stored data is loaded, and the state of the load until then. */
export function StoreProvider({ children }: StoreProviderProps): ReactElement {
  const { loadState, retryLoad } = useStoreLoader();

  switch (loadState.status) {
    case 'loading':
      return <Screen backgroundColor="secondary" />;
    case 'failed':
      return <ReadFailureScreen readFailure={loadState.readFailure} onRetry={retryLoad} />;
    case 'ready':
      return (
        <LoadedStoreProvider persistedStore={loadState.persistedStore}>
          {children}
        </LoadedStoreProvider>
      );
  }
}

function LoadedStoreProvider({
  persistedStore,
  children,
}: StoreProviderProps & { persistedStore: PersistedStore }): ReactElement {
  const { store, flushUserData } = persistedStore;
  const { network } = useServices();

  useEffect(
    () => network.subscribe(isOffline => store.dispatch(setOffline(isOffline))),
    [network, store],
  );
  // Leaving the app may be the last opportunity to complete a failed write.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushUserData);
    return () => subscription.remove();
  }, [flushUserData]);
  useAppForeground(() => store.dispatch(deleteExpiredSearches(Date.now())));

  return (
    <Provider store={store}>
      <WriteControlsContext value={persistedStore}>{children}</WriteControlsContext>
      <WriteFailureNotice onRetry={flushUserData} />
    </Provider>
  );
}
