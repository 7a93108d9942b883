import type { SearchFilters, SearchMode } from '@noshwheel/contract';
import Search from 'lucide-react-native/icons/search';
import { type ComponentType, type ReactElement, useState } from 'react';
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
import type { RouteProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectActiveFilters } from '../store/selectors/activeFilters';
import { applyFilters, selectSearchMode, setSearchMode } from '../store/slices/searchSlice';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme';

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

export function RestaurantSearchScreen({
  navigation,
}: RouteProps<'RestaurantSearch'>): ReactElement {
  const dispatch = useAppDispatch();
  const searchMode = useAppSelector(selectSearchMode);
  const filters = useAppSelector(selectActiveFilters);
  const [isEditingFilters, setIsEditingFilters] = useState(false);
  const ModeSearch = MODE_COMPONENTS[searchMode];

  function selectMode(mode: SearchMode): void {
    dispatch(setSearchMode(mode));
  }

  function editFilters(): void {
    setIsEditingFilters(true);
  }

  function closeFilterSheet(editedFilters: SearchFilters): void {
    dispatch(applyFilters(editedFilters));
    setIsEditingFilters(false);
  }

  return (
    <Screen
      overlay={
        isEditingFilters && <FilterSheet initialFilters={filters} onClose={closeFilterSheet} />
      }
    >
      <ScreenHeader
        title="Find restaurants"
        actions={[
          {
            label: 'By name',
            icon: Search,
            isLabelShown: true,
            onPress: () => navigation.navigate('FindByName'),
          },
        ]}
      />
      <View style={styles.modes}>
        <SegmentedControl
          label="Search mode"
          options={MODE_OPTIONS}
          selectedValue={searchMode}
          onSelect={selectMode}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </View>
      <FilterBar
        filters={filters}
        onChange={nextFilters => dispatch(applyFilters(nextFilters))}
        onEditFilters={editFilters}
      />
      <ModeSearch filters={filters} onEditFilters={editFilters} onSelectMode={selectMode} />
      <SearchFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
