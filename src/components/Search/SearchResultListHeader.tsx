import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiFailureNotice } from './ApiFailureNotice';
import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { formatDuration } from '../../utils/hours/duration';
import { isStale } from '../../utils/search/searchResponse';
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
  search: { response, openResults, failure, now },
  originLabel,
  onRefresh,
}: SearchResultListHeaderProps): ReactElement | null {
  const hasLargeText = useHasLargeText();
  const isWindowShort = useIsWindowShort();
  const hasResults = openResults.length > 0;
  useAnnouncement(hasResults && !failure ? `${formatPlaceCount(openResults.length)} found` : null);

  // With no results, the failure is the list's empty state.
  if (response === undefined || (failure && !hasResults)) {
    return null;
  }

  return (
    <>
      {failure && <ApiFailureNotice failure={failure} onRetry={onRefresh} />}
      {isStale(response, now) && (
        <Notice
          icon={Clock}
          message={`Results from ${formatDuration(now - response.receivedAt)} ago may be out of date`}
          action={failure ? undefined : { label: 'Refresh', onPress: onRefresh }}
        />
      )}
      {hasResults && (
        <View style={styles.caption}>
          <AppText
            variant="caption"
            color="mutedText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.origin}
          >
            {failure ? `Earlier results near ${originLabel}` : `Nearest to ${originLabel}`}
          </AppText>
          {!hasLargeText && !isWindowShort && <SourceAttribution isAbbreviated />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  origin: { flex: 1 },
});
