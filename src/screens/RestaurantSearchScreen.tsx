import type { SearchFilters, SearchMode } from '@noshwheel/contract';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterBar } from '../components/Search/FilterBar';
import { FilterSummary } from '../components/Search/FilterSummary';
import { MapSearch, type MapSearchHandle } from '../components/Search/MapSearch';
import { NearbySearch } from '../components/Search/NearbySearch';
import { SearchFooter } from '../components/Search/SearchFooter';
import type { SearchModeProps } from '../components/Search/SearchModeProps';
import { ZipCodeSearch } from '../components/Search/ZipCodeSearch';
import { AreaSheet } from '../components/Sheets/AreaSheet';
import { FilterSheet } from '../components/Sheets/FilterSheet';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { SegmentedControl, type SegmentOption } from '../components/UI/SegmentedControl';
import { useSourceInfo } from '../hooks/search/useSourceInfo';
import { useHasLargeText } from '../hooks/useHasLargeText';
import type { RouteProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectActiveFilters } from '../store/selectors/activeFilters';
import { applyFilters, selectSearchMode, setSearchMode } from '../store/slices/searchSlice';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme';
import type { CenterChoice } from '../utils/search/areaChoice';

const MODE_OPTIONS: SegmentOption<SearchMode>[] = [
  { value: 'near', label: 'Near me' },
  { value: 'map', label: 'Map' },
  { value: 'zip', label: 'Zip code' },
];

export function RestaurantSearchScreen({
  navigation,
}: RouteProps<'RestaurantSearch'>): ReactElement {
  const dispatch = useAppDispatch();
  const searchMode = useAppSelector(selectSearchMode);
  const filters = useAppSelector(selectActiveFilters);
  const sourceInfo = useSourceInfo();
  const hasLargeText = useHasLargeText();
  const [sheetName, setSheetName] = useState<'filters' | 'city' | null>(null);
  const mapSearch = useRef<MapSearchHandle>(null);

  function changeFilters(nextFilters: SearchFilters): void {
    dispatch(applyFilters(nextFilters));
    setSheetName(null);
  }

  function goToCity(choice: CenterChoice): void {
    mapSearch.current?.goToCenter(choice);
    setSheetName(null);
  }

  const sheets = {
    filters: <FilterSheet initialFilters={filters} onClose={changeFilters} />,
    city: <AreaSheet title="Go to a city" onSelect={goToCity} onClose={() => setSheetName(null)} />,
  };
  const modeProps: SearchModeProps = {
    filters,
    onEditFilters: () => setSheetName('filters'),
    onSelectMode: mode => dispatch(setSearchMode(mode)),
  };

  return (
    <Screen overlay={sheetName && sheets[sheetName]}>
      <ScreenHeader
        title="Find restaurants"
        actions={[
          {
            label: 'By name',
            icon: Search,
            isLabelShown: !hasLargeText,
            onPress: () => navigation.navigate('FindByName'),
          },
        ]}
      />
      <View style={styles.modes}>
        <SegmentedControl
          label="Search mode"
          options={MODE_OPTIONS}
          selectedValue={searchMode}
          onSelect={modeProps.onSelectMode}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </View>
      {hasLargeText ? (
        <FilterSummary filters={filters} onEditFilters={modeProps.onEditFilters} />
      ) : (
        <FilterBar
          sourceInfo={sourceInfo}
          filters={filters}
          onChange={changeFilters}
          onEditFilters={modeProps.onEditFilters}
        />
      )}
      {searchMode === 'near' && <NearbySearch {...modeProps} />}
      {searchMode === 'map' && (
        <MapSearch ref={mapSearch} {...modeProps} onChooseCity={() => setSheetName('city')} />
      )}
      {searchMode === 'zip' && <ZipCodeSearch {...modeProps} />}
      <SearchFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
