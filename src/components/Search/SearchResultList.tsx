import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { SearchResult } from '@noshwheel/contract';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptySearchMessage } from './EmptySearchMessage';
import { SearchResultListFooter } from './SearchResultListFooter';
import { SearchResultListHeader } from './SearchResultListHeader';
import { SearchResultRow } from './SearchResultRow';
import { SearchResultSkeletons } from './SearchResultSkeletons';
import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { SPACING } from '../../theme';

interface SearchResultListProps {
  search: RestaurantSearch;
  /** Completes "Nearest to …". */
  originLabel: string;
  header?: ReactNode;
  /** Shown in place of the skeletons while there is no area to search. */
  placeholder?: ReactElement | false | null;
  isInSheet?: boolean;
  /** The `providerId` of a row that is marked, and listed first. */
  highlightedId?: string;
  onRefresh?: () => Promise<void>;
  onEditFilters: () => void;
}

export function SearchResultList({
  search,
  originLabel,
  header,
  placeholder,
  isInSheet = false,
  highlightedId,
  onRefresh,
  onEditFilters,
}: SearchResultListProps): ReactElement {
  const { refreshControl, startRefresh } = useRefreshControl(() =>
    Promise.all([search.refreshSearch(), onRefresh?.()]),
  );
  const List = isInSheet ? BottomSheetFlatList<SearchResult> : FlatList<SearchResult>;
  const listedResults = [
    ...search.openResults.filter(({ providerId }) => providerId === highlightedId),
    ...search.openResults.filter(({ providerId }) => providerId !== highlightedId),
  ];

  return (
    <List
      // A new key starts the list at its top.
      key={`${search.requestKey} ${highlightedId}`}
      testID="result-list"
      data={listedResults}
      keyExtractor={({ providerId }) => providerId}
      renderItem={({ item: searchResult }) => (
        <SearchResultRow
          searchResult={searchResult}
          originName={search.originName}
          searchedCategories={search.filters.categories}
          now={search.now}
          isHighlighted={searchResult.providerId === highlightedId}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchResultListHeader
            search={search}
            originLabel={originLabel}
            onRefresh={startRefresh}
          />
        </View>
      }
      ListEmptyComponent={
        search.response || search.failure ? (
          <EmptySearchMessage search={search} onEditFilters={onEditFilters} />
        ) : (
          placeholder || <SearchResultSkeletons />
        )
      }
      ListFooterComponent={<SearchResultListFooter search={search} />}
      refreshControl={refreshControl}
      // On Android, the sheet's list ignores `refreshControl` and reads these two.
      refreshing={refreshControl.props.refreshing}
      onRefresh={startRefresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      // A message that is centered in the sheet would be below the screen while it is collapsed.
      contentContainerStyle={[styles.content, !isInSheet && styles.fullHeight]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
  fullHeight: { flexGrow: 1, paddingTop: SPACING.xs },
  header: { gap: SPACING.sm },
});
