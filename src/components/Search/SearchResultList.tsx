import type { SearchResult } from '@noshwheel/contract';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SearchResultListFooter } from './SearchResultListFooter';
import { SearchResultListHeader } from './SearchResultListHeader';
import { SearchResultRow } from './SearchResultRow';
import { SearchResultSkeletons } from './SearchResultSkeletons';
import { getFailureContent, NO_RESULTS_CONTENT } from './searchStatusContent';
import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { StatusMessage } from '../UI/StatusMessage';

/** The time for the list to render the cards around an estimated offset. */
const SCROLL_RETRY_MS = 100;

export interface SearchResultListHandle {
  /** Scrolls to the result's card and marks it. */
  showResult: (providerId: string) => void;
}

interface SearchResultListProps {
  search: RestaurantSearch;
  /** Completes "Nearest to …". */
  originLabel: string;
  header?: ReactNode;
  /** Shown in place of the skeletons while there is no area to search. */
  placeholder?: ReactElement;
  onRefresh?: () => Promise<void>;
  onEditFilters: () => void;
  ref?: Ref<SearchResultListHandle>;
}

export function SearchResultList({
  search,
  originLabel,
  header,
  placeholder,
  onRefresh,
  onEditFilters,
  ref,
}: SearchResultListProps): ReactElement {
  const navigation = useAppNavigation();
  const list = useRef<FlatList<SearchResult>>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const { refreshControl, startRefresh } = useRefreshControl(() =>
    Promise.all([search.refreshResults(), onRefresh?.()]),
  );

  function scrollToResult(result: SearchResult | undefined): void {
    if (result) {
      list.current?.scrollToItem({ item: result, viewOffset: SPACING.sm });
    }
  }

  useImperativeHandle(ref, () => ({
    showResult(providerId) {
      setSelectedId(providerId);
      scrollToResult(search.results.find(result => result.providerId === providerId));
    },
  }));

  function renderEmptyState(): ReactElement {
    if (search.failure === 'zipNotFound') {
      return <StatusMessage {...getFailureContent('zipNotFound')} />;
    }
    if (search.failure) {
      const retryAction = { label: 'Retry', onPress: search.refreshResults };
      const backAction = { label: 'Back to the wheel', onPress: () => navigation.popTo('Wheel') };
      const actions = search.canRetry ? [retryAction, backAction] : [backAction];
      return <StatusMessage {...getFailureContent(search.failure)} actions={actions} />;
    }
    if (search.resultSet) {
      const actions = [{ label: 'Change filters', onPress: onEditFilters }];
      return <StatusMessage {...NO_RESULTS_CONTENT} actions={actions} />;
    }
    return placeholder ?? <SearchResultSkeletons />;
  }

  return (
    <FlatList
      ref={list}
      testID="result-list"
      data={search.results}
      keyExtractor={result => result.providerId}
      renderItem={({ item: result }) => (
        <SearchResultRow
          searchResult={result}
          originName={search.originName}
          searchedCategories={search.filters.categories}
          now={search.now}
          isHighlighted={result.providerId === selectedId}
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
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={<SearchResultListFooter search={search} />}
      refreshControl={refreshControl}
      // A card that has not been rendered has no known offset.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => scrollToResult(search.results[index]), SCROLL_RETRY_MS);
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
