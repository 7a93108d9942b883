import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiFailureNotice } from './ApiFailureNotice';
import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { SPACING } from '../../theme';
import { formatTimeOfDay, parseLocalTime } from '../../utils/hours/localTime';
import { type DistanceUnit, formatRadius } from '../../utils/restaurant/distance';
import { SourceAttribution } from '../Restaurant/SourceAttribution';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';

interface SearchResultListFooterProps {
  search: RestaurantSearch;
}

/** Names the time, since every page lists what was open when the first one was requested. */
function formatEndNote(
  { response, openResults, endReason, filters }: RestaurantSearch,
  unit: DistanceUnit,
): string | null {
  if (!response || !endReason || openResults.length === 0) {
    return null;
  }
  const time = formatTimeOfDay(parseLocalTime(response.openAt));
  return endReason === 'limitReached'
    ? `These are the nearest ${openResults.length} as of ${time}. Change the filters to see others.`
    : `That's every match within ${formatRadius(filters.radiusMeters, unit)} as of ${time}.`;
}

export function SearchResultListFooter({ search }: SearchResultListFooterProps): ReactElement {
  const endNote = formatEndNote(search, useAppSelector(selectUnit));
  return (
    <View style={styles.footer}>
      {search.nextPageFailure && <ApiFailureNotice failure={search.nextPageFailure} />}
      {search.hasNextPage && (
        <Button
          label="Load more"
          variant="outline"
          isLoading={search.isLoadingNextPage}
          onPress={search.loadNextPage}
        />
      )}
      {endNote && (
        <AppText variant="caption" color="mutedText" isCentered>
          {endNote}
        </AppText>
      )}
      {search.openResults.length > 0 && <SourceAttribution />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
