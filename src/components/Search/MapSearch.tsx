import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SearchModeProps } from './SearchModeProps';
import { SearchResultList, type SearchResultListHandle } from './SearchResultList';
import { SearchResultMap } from './SearchResultMap';
import { useRestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectLastSearchCenter } from '../../store/slices/searchSlice';
import { selectLastPosition } from '../../store/slices/settingsSlice';
import { SPACING } from '../../theme';
import { StatusMessage } from '../UI/StatusMessage';

export function MapSearch({ filters, onEditFilters, onSelectMode }: SearchModeProps): ReactElement {
  const { PinMap } = useServices().components;
  const lastSearchCenter = useAppSelector(selectLastSearchCenter);
  const lastPosition = useAppSelector(selectLastPosition);
  const [center, setCenter] = useState(lastSearchCenter ?? lastPosition);
  const list = useRef<SearchResultListHandle>(null);
  const search = useRestaurantSearch(PinMap && center && { mode: 'map', ...center }, filters);

  if (PinMap === null) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <StatusMessage
          icon={MapIcon}
          title="The map isn't available in this version of the app"
          description="You can still search near you or around a zip code."
          actions={[
            { label: 'Search near me', onPress: () => onSelectMode('near') },
            { label: 'Use a zip code', onPress: () => onSelectMode('zip') },
          ]}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <SearchResultMap
        PinMap={PinMap}
        search={search}
        searchCenter={center}
        radiusMeters={filters.radiusMeters}
        onSearchArea={setCenter}
        onPinPress={providerId => list.current?.showResult(providerId)}
      />
      <SearchResultList
        ref={list}
        search={search}
        originLabel="this area"
        placeholder={
          center === null ? (
            <StatusMessage icon={MapIcon} title="Move the map to where you want to eat" />
          ) : undefined
        }
        onEditFilters={onEditFilters}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
