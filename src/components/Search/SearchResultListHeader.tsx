import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFailureContent } from './searchStatusContent';
import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import { formatDuration } from '../../utils/hours/duration';
import { isStale } from '../../utils/search/searchResults';
import { formatPlaceCount } from '../../utils/text/countText';
import { SourceAttribution } from '../Restaurant/SourceAttribution';
import { AppText } from '../UI/AppText';
import { Notice } from '../UI/Notice';

interface SearchResultListHeaderProps {
  search: RestaurantSearch;
  originLabel: string;
  onRefresh: () => void;
}

/** Says where the listed results come from and how current they are. */
export function SearchResultListHeader({
  search: { resultSet, results, failure, canRetry, now },
  originLabel,
  onRefresh,
}: SearchResultListHeaderProps): ReactElement | null {
  const hasResults = results.length > 0;
  useAnnouncement(hasResults && !failure ? `${formatPlaceCount(results.length)} found` : null);

  // With no results, the failure is the list's empty state.
  if (resultSet === undefined || (failure && !hasResults)) {
    return null;
  }

  return (
    <>
      {failure && (
        <Notice
          icon={getFailureContent(failure).icon}
          message={getFailureContent(failure).title}
          action={canRetry ? { label: 'Retry', onPress: onRefresh } : undefined}
        />
      )}
      {isStale(resultSet, now) && (
        <Notice
          icon={Clock}
          message={`Results from ${formatDuration(now - resultSet.receivedAt)} ago may be out of date`}
          action={failure ? undefined : { label: 'Refresh', onPress: onRefresh }}
        />
      )}
      {hasResults && (
        <View style={styles.caption}>
          <AppText variant="caption" color="mutedText">
            {`Nearest to ${originLabel}`}
          </AppText>
          <SourceAttribution />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
