import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { LOCATION_FAILURE_TEXT } from './LocationFailureViews';
import { MAP_CONTROLS_HEIGHT, MapControls } from './MapControls';
import { getCollapsedShare, MapSheet } from './MapSheet';
import { MapUnavailableMessage } from './MapUnavailableMessage';
import type { SearchModeProps } from './SearchModeProps';
import { SearchResultList } from './SearchResultList';
import { useMapArea } from '../../hooks/search/useMapArea';
import { useRestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useSearchResultPins } from '../../hooks/search/useSearchResultPins';
import type { PinMapHandle } from '../../services/PlatformComponents';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserPosition } from '../../store/slices/deviceSlice';
import { resolveArea } from '../../store/thunks/resolveArea';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import type { CenterChoice } from '../../utils/search/areaChoice';
import { createRegionAround, UNITED_STATES_REGION } from '../../utils/search/mapRegion';
import { AppText } from '../UI/AppText';

/** Includes room for the northernmost pin, which is drawn above its coordinates. */
const MAP_TOP_PADDING = MAP_CONTROLS_HEIGHT + 32;

export interface MapSearchHandle {
  /** Moves the map there and searches. */
  goToCenter: (choice: CenterChoice) => void;
}

interface MapSearchProps extends SearchModeProps {
  onChooseCity: () => void;
  ref: Ref<MapSearchHandle>;
}

export function MapSearch({
  filters,
  onEditFilters,
  onSelectMode,
  onChooseCity,
  ref,
}: MapSearchProps): ReactElement {
  const dispatch = useAppDispatch();
  const { PinMap } = useServices().components;
  const map = useRef<PinMapHandle>(null);
  const [mapHeight, setMapHeight] = useState(0);
  const [isListExpanded, setIsListExpanded] = useState(false);
  const { searchedArea, visibleArea, setSearchedArea, setVisibleCenter } = useMapArea(filters);
  const search = useRestaurantSearch(PinMap && searchedArea, filters);
  const { response, requestKey } = search;
  const pins = useSearchResultPins(search.openResults);
  const [selectedPin, setSelectedPin] = useState<{ providerId: string; requestKey: string }>();
  const userPosition = useAppSelector(state => selectUserPosition(state, search.now));
  const sheetShare = getCollapsedShare(search);

  useImperativeHandle(ref, () => ({
    async goToCenter(choice) {
      const { area, locationFailure } = await dispatch(resolveArea(choice));
      if (locationFailure) {
        showToast(LOCATION_FAILURE_TEXT[locationFailure].title);
      }
      if (area) {
        map.current?.showRegion(createRegionAround(area, filters.radiusMeters));
        setSearchedArea(area);
      }
    },
  }));

  useEffect(() => {
    const farthestMeters = response?.results.at(-1)?.distanceMeters;
    if (searchedArea && farthestMeters !== undefined) {
      map.current?.showRegion(createRegionAround(searchedArea, farthestMeters));
    }
  }, [searchedArea, response]);

  if (PinMap === null) {
    return <MapUnavailableMessage onSelectMode={onSelectMode} />;
  }

  return (
    <View onLayout={event => setMapHeight(event.nativeEvent.layout.height)} style={styles.map}>
      <PinMap
        ref={map}
        initialRegion={
          searchedArea
            ? createRegionAround(searchedArea, filters.radiusMeters)
            : UNITED_STATES_REGION
        }
        pins={pins}
        userPosition={userPosition}
        padding={{ top: MAP_TOP_PADDING, bottom: Math.round(mapHeight * sheetShare) }}
        onCenterChange={setVisibleCenter}
        onPinPress={providerId => setSelectedPin({ providerId, requestKey })}
      />
      {!isListExpanded && (
        <MapControls
          isSearching={search.isLoading}
          onChooseCity={onChooseCity}
          onSearchArea={() =>
            visibleArea === searchedArea ? search.refreshSearch() : setSearchedArea(visibleArea)
          }
        />
      )}
      <MapSheet
        collapsedShare={sheetShare}
        isExpanded={isListExpanded}
        onExpandedChange={setIsListExpanded}
      >
        <SearchResultList
          search={search}
          originLabel={search.originName ?? 'this area'}
          isInSheet
          highlightedId={
            selectedPin?.requestKey === requestKey ? selectedPin.providerId : undefined
          }
          placeholder={
            !searchedArea && (
              <AppText
                variant="bodyMedium"
                isCentered
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.hint}
              >
                Move the map to where you want to eat
              </AppText>
            )
          }
          onEditFilters={onEditFilters}
        />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.sm },
  map: { flex: 1, marginTop: SPACING.xs, overflow: 'hidden' },
});
