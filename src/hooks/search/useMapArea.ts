import type { Coordinates, SearchFilters } from '@noshwheel/contract';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../store/hooks';
import { selectLastSearchCenter } from '../../store/slices/searchSlice';
import { selectLastPosition } from '../../store/slices/settingsSlice';
import { roundCoordinates } from '../../utils/search/coordinates';
import { UNITED_STATES_REGION } from '../../utils/search/mapRegion';
import { areFiltersEqual, type CenteredArea } from '../../utils/search/searchRequest';

interface MapArea {
  /** Null until the first search, unless a position is known. */
  searchedArea: CenteredArea | null;
  /** The same object as `searchedArea` until the map moves. */
  visibleArea: CenteredArea;
  setSearchedArea: (area: CenteredArea) => void;
  setVisibleCenter: (center: Coordinates) => void;
}

/** Starts at the last search or position. A change of `filters` searches the visible area. */
export function useMapArea(filters: SearchFilters): MapArea {
  const lastSearchCenter = useAppSelector(selectLastSearchCenter);
  const lastPosition = useAppSelector(selectLastPosition);
  const initialCenter = lastSearchCenter ?? lastPosition;
  const [searchedArea, setSearchedArea] = useState<CenteredArea | null>(
    initialCenter && { mode: 'map', ...initialCenter },
  );
  const [visibleCenter, setVisibleCenter] = useState(initialCenter ?? UNITED_STATES_REGION);
  const [searchedFilters, setSearchedFilters] = useState(filters);

  const roundedCenter = roundCoordinates(visibleCenter);
  const visibleArea: CenteredArea =
    searchedArea && shallowEqual(roundCoordinates(searchedArea), roundedCenter)
      ? searchedArea
      : { mode: 'map', ...roundedCenter };

  // An effect would first request the new filters in the old area.
  if (!areFiltersEqual(filters, searchedFilters)) {
    setSearchedFilters(filters);
    setSearchedArea(searchedArea && visibleArea);
  }

  return { searchedArea, visibleArea, setSearchedArea, setVisibleCenter };
}
