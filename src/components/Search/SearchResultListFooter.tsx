import { MAX_RESULT_COUNT } from '@noshwheel/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFailureContent } from './searchStatusContent';
import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';

interface SearchResultListFooterProps {
  search: RestaurantSearch;
}

export function SearchResultListFooter({ search }: SearchResultListFooterProps): ReactElement {
  const failureContent = search.nextPageFailure && getFailureContent(search.nextPageFailure);
  return (
    <View style={styles.footer}>
      {failureContent && <Notice icon={failureContent.icon} message={failureContent.title} />}
      {search.hasNextPage && (
        <Button
          label="Load more"
          variant="outline"
          isLoading={search.isLoadingNextPage}
          onPress={search.loadNextPage}
        />
      )}
      {search.resultSet?.results.length === MAX_RESULT_COUNT && (
        <AppText variant="caption" color="mutedText" isCentered>
          {`These are the nearest ${MAX_RESULT_COUNT}. Change the filters to see others.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
