import { type ReactElement, useEffect } from 'react';

import { LocationFailureMessage, LocationFallbackNotice } from './LocationFailureViews';
import type { SearchModeProps } from './SearchModeProps';
import { SearchResultList } from './SearchResultList';
import { useDeviceLocation } from '../../hooks/search/useDeviceLocation';
import { useRestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useAppForeground } from '../../hooks/useAppForeground';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { selectLastPosition } from '../../store/slices/settingsSlice';
import type { LocationResult } from '../../store/thunks/locateDevice';

function getOriginLabel(location: LocationResult | null): string {
  if (location?.status !== 'success') {
    return 'your last known location';
  }
  return location.isApproximate ? 'your approximate location' : 'your location';
}

export function NearbySearch({
  filters,
  onEditFilters,
  onSelectMode,
}: SearchModeProps): ReactElement {
  const { location, requestLocation, checkLocation } = useDeviceLocation();
  const isOffline = useAppSelector(selectIsOffline);
  // Each fix is saved as the last position, so this is the current one unless `location` failed.
  const lastPosition = useAppSelector(selectLastPosition);
  // Offline, the cached results do not wait for a fix.
  const center = location !== null || isOffline ? lastPosition : null;
  const search = useRestaurantSearch(center && { mode: 'near', ...center }, filters);
  const failure = location?.status === 'success' ? undefined : location?.status;

  useEffect(() => {
    requestLocation();
  }, [requestLocation]);

  // The permission and position can change between searches, and while the app is in the background.
  useEffect(() => {
    checkLocation();
  }, [checkLocation, filters]);
  useAppForeground(checkLocation);

  return (
    <SearchResultList
      search={search}
      originLabel={getOriginLabel(location)}
      header={
        failure && center && <LocationFallbackNotice failure={failure} onRetry={requestLocation} />
      }
      placeholder={
        failure && !center ? (
          <LocationFailureMessage
            failure={failure}
            onRetry={requestLocation}
            onSelectMode={onSelectMode}
          />
        ) : undefined
      }
      onRefresh={checkLocation}
      onEditFilters={onEditFilters}
    />
  );
}
