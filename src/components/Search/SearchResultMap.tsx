import { calculateDistanceMeters, type Coordinates } from '@noshwheel/contract';
import Search from 'lucide-react-native/icons/search';
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useColors } from '../../hooks/useColors';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import type { MapPin, PinMapHandle, PinMapProps } from '../../services/PlatformComponents';
import { useAppSelector } from '../../store/hooks';
import { selectEntries } from '../../store/slices/listsSlice';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../theme';
import { findEntry } from '../../utils/lists/entryList';
import { roundCoordinates } from '../../utils/search/coordinates';
import { createRegionAround, UNITED_STATES_REGION } from '../../utils/search/mapRegion';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { TouchTarget } from '../UI/TouchTarget';

interface SearchResultMapProps {
  PinMap: ComponentType<PinMapProps>;
  search: RestaurantSearch;
  searchCenter: Coordinates | null;
  radiusMeters: number;
  onSearchArea: (center: Coordinates) => void;
  onPinPress: (providerId: string) => void;
}

export function SearchResultMap({
  PinMap,
  search: { results, resultSet, refreshResults },
  searchCenter,
  radiusMeters,
  onSearchArea,
  onPinPress,
}: SearchResultMapProps): ReactElement {
  const colors = useColors();
  const entries = useAppSelector(selectEntries);
  const initialRegion = searchCenter
    ? createRegionAround(searchCenter, radiusMeters)
    : UNITED_STATES_REGION;
  const map = useRef<PinMapHandle>(null);
  const [visibleCenter, setVisibleCenter] = useState<Coordinates>(initialRegion);
  const hasMoved =
    searchCenter === null ||
    calculateDistanceMeters(searchCenter, roundCoordinates(visibleCenter)) > 0;
  // On a short map, the button would cover the pins of the area that is already searched.
  const isButtonShown = !useIsWindowShort() || hasMoved;

  useEffect(() => {
    const farthestResult = resultSet?.results.at(-1);
    if (resultSet && farthestResult) {
      map.current?.showRegion(createRegionAround(resultSet.center, farthestResult.distanceMeters));
    }
  }, [resultSet]);

  const pins = results.map((result): MapPin => {
    const isOnWheel = findEntry(entries, result) !== undefined;
    return {
      id: result.providerId,
      latitude: result.latitude,
      longitude: result.longitude,
      title: result.name,
      description: isOnWheel ? 'On the wheel' : undefined,
      color: isOnWheel ? colors.primary : colors.selectedChip,
    };
  });

  return (
    <View style={styles.container}>
      <PinMap
        ref={map}
        initialRegion={initialRegion}
        pins={pins}
        onCenterChange={setVisibleCenter}
        onPinPress={onPinPress}
      />
      {isButtonShown && (
        <TouchTarget
          aria-label="Search this area"
          onPress={() =>
            hasMoved ? onSearchArea(roundCoordinates(visibleCenter)) : refreshResults()
          }
          style={[styles.searchButton, { backgroundColor: colors.toast }]}
        >
          <Icon icon={Search} color="onToast" size="small" />
          <AppText
            variant="captionMedium"
            color="onToast"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            Search this area
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginBottom: SPACING.xs },
  searchButton: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
