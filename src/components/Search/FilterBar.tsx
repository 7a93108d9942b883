import {
  DEFAULT_FILTERS,
  getCategoryLabel,
  type SearchFilters,
  type SourceInfo,
} from '@noshwheel/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { SPACING } from '../../theme';
import { formatRadius } from '../../utils/restaurant/distance';
import { describePrice, formatPrice } from '../../utils/restaurant/restaurantText';
import { isFilterSupported } from '../../utils/search/searchFilters';
import { AppText } from '../UI/AppText';
import { Chip, Pill } from '../UI/Chip';
import { Icon } from '../UI/Icon';

interface FilterBarProps {
  filters: SearchFilters;
  sourceInfo: SourceInfo | null;
  onEditFilters: () => void;
}

/** Returns, for example, "Pizza +1". */
function abbreviateLabels([firstLabel, ...otherLabels]: string[]): string | undefined {
  return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
}

export function FilterBar({ filters, sourceInfo, onEditFilters }: FilterBarProps): ReactElement {
  const categoryLabels = filters.categories.map(getCategoryLabel);
  const radiusLabel = formatRadius(filters.radiusMeters, useAppSelector(selectUnit));

  return (
    <ScrollView
      testID="filter-bar"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Pill backgroundColor="field">
        <Icon icon={Clock} color="success" size="small" />
        <AppText variant="captionMedium" color="success">
          Open now
        </AppText>
      </Pill>
      <Chip
        role="button"
        label={abbreviateLabels(categoryLabels) ?? 'Food'}
        accessibilityLabel={`Food: ${categoryLabels.join(', ') || 'any'}`}
        isSelected={categoryLabels.length > 0}
        onPress={onEditFilters}
      />
      {isFilterSupported(sourceInfo, 'priceLevels') && (
        <Chip
          role="button"
          label={filters.priceLevels.map(formatPrice).join(', ') || 'Price'}
          accessibilityLabel={`Price: ${filters.priceLevels.map(describePrice).join(', ') || 'any'}`}
          isSelected={filters.priceLevels.length > 0}
          onPress={onEditFilters}
        />
      )}
      <Chip
        role="button"
        label={radiusLabel}
        accessibilityLabel={`Distance: ${radiusLabel}`}
        isSelected={filters.radiusMeters !== DEFAULT_FILTERS.radiusMeters}
        onPress={onEditFilters}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
