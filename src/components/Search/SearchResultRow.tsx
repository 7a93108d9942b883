import type { CategoryAlias, SearchResult } from '@noshwheel/contract';
import { memo, type ReactElement } from 'react';

import { RestaurantRow } from './RestaurantRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntries } from '../../store/slices/listsSlice';
import { openSearchResult } from '../../store/slices/searchSlice';
import { toggleRestaurant } from '../../store/thunks/additions';
import { findEntry } from '../../utils/lists/entryList';
import { createFoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { Checkbox } from '../UI/Checkbox';

interface SearchResultRowProps {
  searchResult: SearchResult;
  /** What the distance of `searchResult` is measured from. */
  originName: string | null;
  now: number;
  searchedCategories?: CategoryAlias[];
  isStreetShown?: boolean;
  isHighlighted?: boolean;
}

/** A row that opens Details, with the "On wheel" checkbox. */
export const SearchResultRow = memo(function SearchResultRowContent({
  searchResult,
  originName,
  ...rowProps
}: SearchResultRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const entry = useAppSelector(state => findEntry(selectEntries(state), searchResult));
  const restaurant = createFoundSnapshot(searchResult, originName);

  function openDetails(): void {
    dispatch(openSearchResult(restaurant));
    navigation.navigate('RestaurantDetails', { providerId: restaurant.providerId });
  }

  return (
    <RestaurantRow
      {...rowProps}
      restaurant={restaurant}
      accessibilityHint="Shows details"
      onPress={openDetails}
      accessory={
        <Checkbox
          label="On wheel"
          accessibilityLabel={`On wheel: ${restaurant.name}`}
          isChecked={entry !== undefined}
          isInline={hasLargeText}
          onToggle={() => dispatch(toggleRestaurant(restaurant))}
        />
      }
    />
  );
});
