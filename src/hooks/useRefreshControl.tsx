import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from './useColors';

interface Refresh {
  refreshControl: ReactElement<RefreshControlProps>;
  /** Refreshes as a pull does, with the same indicator. */
  startRefresh: () => Promise<void>;
}

export function useRefreshControl(onRefresh: () => Promise<unknown>): Refresh {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.linkText}
      colors={[colors.linkText]}
      progressBackgroundColor={colors.card}
    />
  );
  return { refreshControl, startRefresh };
}
