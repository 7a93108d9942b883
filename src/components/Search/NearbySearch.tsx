import { type ReactElement, useEffect } from 'react';

import { LocationFailureMessage, LocationFallbackNotice } from './LocationFailureViews';
import type { SearchModeProps } from './SearchModeProps';
import { SearchResultList } from './SearchResultList';
import { useResolvedArea } from '../../hooks/search/useResolvedArea';
import { useRestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline, selectLatestFix } from '../../store/slices/deviceSlice';
import { selectLastPosition } from '../../store/slices/settingsSlice';
import { NEAR_ME } from '../../utils/search/areaChoice';
import type { CenteredArea } from '../../utils/search/searchRequest';

export function NearbySearch({
  filters,
  onEditFilters,
  onSelectMode,
}: SearchModeProps): ReactElement {
  const { area, locationFailure, requestLocation, checkLocation } = useResolvedArea(NEAR_ME);
  const isOffline = useAppSelector(selectIsOffline);
  const lastPosition = useAppSelector(selectLastPosition);
  const fixLabel = useAppSelector(selectLatestFix)?.isApproximate
    ? 'your approximate location'
    : 'you';
  // Offline, the cached results do not wait for a fix.
  const offlineArea: CenteredArea | null =
    isOffline && lastPosition ? { mode: 'near', ...lastPosition } : null;
  const search = useRestaurantSearch(area ?? offlineArea, filters);

  // The permission and position can change between searches.
  useEffect(() => {
    checkLocation();
  }, [checkLocation, filters]);

  return (
    <SearchResultList
      search={search}
      originLabel={area && !locationFailure ? fixLabel : 'your last known location'}
      header={
        locationFailure &&
        area && <LocationFallbackNotice failure={locationFailure} onRetry={requestLocation} />
      }
      placeholder={
        locationFailure &&
        !area && (
          <LocationFailureMessage
            failure={locationFailure}
            onRetry={requestLocation}
            alternativeActions={[
              { label: 'Use the map', onPress: () => onSelectMode('map') },
              { label: 'Use a zip code', onPress: () => onSelectMode('zip') },
            ]}
          />
        )
      }
      onRefresh={checkLocation}
      onEditFilters={onEditFilters}
    />
  );
}
