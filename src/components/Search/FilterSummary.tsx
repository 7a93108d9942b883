import { getActiveFilterNames, type SearchFilters } from '@noshwheel/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { abbreviateFilter } from '../../utils/search/searchFilters';
import { AppText } from '../UI/AppText';
import { IconButton } from '../UI/IconButton';

interface FilterSummaryProps {
  filters: SearchFilters;
  onEditFilters: () => void;
}

/** Replaces `FilterBar` when text is so large that its chips would fill the screen. */
export function FilterSummary({ filters, onEditFilters }: FilterSummaryProps): ReactElement {
  const unit = useAppSelector(selectUnit);
  const names = new Set([...getActiveFilterNames(filters), 'radiusMeters' as const]);
  const labels = [...names].map(name => abbreviateFilter(name, filters, unit));

  return (
    <View style={styles.row}>
      <AppText
        variant="captionMedium"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {['Open now', ...labels].join(' · ')}
      </AppText>
      <IconButton
        icon={SlidersHorizontal}
        label="Filters"
        color="linkText"
        onPress={onEditFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1 },
});
