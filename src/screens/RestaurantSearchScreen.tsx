import type { SearchMode } from '@noshwheel/contract';
import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterBar } from '../components/Search/FilterBar';
import { MapSearch } from '../components/Search/MapSearch';
import { NearbySearch } from '../components/Search/NearbySearch';
import { SearchFooter } from '../components/Search/SearchFooter';
import type { SearchModeProps } from '../components/Search/SearchModeProps';
import { ZipCodeSearch } from '../components/Search/ZipCodeSearch';
import { FilterSheet } from '../components/Sheets/FilterSheet';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { SegmentedControl, type SegmentOption } from '../components/UI/SegmentedControl';
import { useSourceInfo } from '../hooks/search/useSourceInfo';
import type { RouteProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings, updateSettings } from '../store/slices/settingsSlice';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme';
import { restrictFilters, type SearchFilters } from '../utils/search/searchFilters';

const MODE_OPTIONS: SegmentOption<SearchMode>[] = [
  { value: 'near', label: 'Near me' },
  { value: 'map', label: 'Map' },
  { value: 'zip', label: 'Zip code' },
];

const MODE_COMPONENTS: Record<SearchMode, ComponentType<SearchModeProps>> = {
  near: NearbySearch,
  map: MapSearch,
  zip: ZipCodeSearch,
};

export function RestaurantSearchScreen({ route }: RouteProps<'RestaurantSearch'>): ReactElement {
  const dispatch = useAppDispatch();
  const { searchMode, filters: savedFilters } = useAppSelector(selectSettings);
  const sourceInfo = useSourceInfo();
  const filters = useMemo(
    () => restrictFilters(savedFilters, sourceInfo),
    [savedFilters, sourceInfo],
  );
  const [isEditingFilters, setIsEditingFilters] = useState(route.params?.showFilters ?? false);
  const ModeSearch = MODE_COMPONENTS[searchMode];

  function selectMode(mode: SearchMode): void {
    dispatch(updateSettings({ searchMode: mode }));
  }

  function editFilters(): void {
    setIsEditingFilters(true);
  }

  function applyFilters(editedFilters: SearchFilters): void {
    dispatch(updateSettings({ filters: editedFilters }));
    setIsEditingFilters(false);
  }

  return (
    <Screen
      overlay={
        isEditingFilters && (
          <FilterSheet initialFilters={filters} sourceInfo={sourceInfo} onClose={applyFilters} />
        )
      }
    >
      <ScreenHeader title="Find restaurants" />
      <View style={styles.modes}>
        <SegmentedControl
          label="Search mode"
          options={MODE_OPTIONS}
          selectedValue={searchMode}
          onSelect={selectMode}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </View>
      <FilterBar filters={filters} sourceInfo={sourceInfo} onEditFilters={editFilters} />
      <ModeSearch filters={filters} onEditFilters={editFilters} onSelectMode={selectMode} />
      <SearchFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
