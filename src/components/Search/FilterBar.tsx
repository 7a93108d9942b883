import {
  type FilterName,
  getActiveFilterNames,
  type SearchFilters,
  type SourceInfo,
} from '@noshwheel/contract';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { SPACING } from '../../theme';
import { FILTER_DEFINITIONS } from '../../utils/search/filterDefinitions';
import {
  abbreviateFilter,
  getControlRole,
  getFilterOptions,
  getSupportedFilterNames,
} from '../../utils/search/searchFilters';
import { AppText } from '../UI/AppText';
import { Chip } from '../UI/Chip';
import { Icon } from '../UI/Icon';

interface FilterBarProps {
  sourceInfo: SourceInfo | null;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onEditFilters: () => void;
}

/** Keeps the active filters in view: they come first, and wrap when there are several. */
export function FilterBar({
  sourceInfo,
  filters,
  onChange,
  onEditFilters,
}: FilterBarProps): ReactElement {
  const unit = useAppSelector(selectUnit);
  const supportedNames = getSupportedFilterNames(sourceInfo);
  const activeNames = getActiveFilterNames(filters);
  const isWrapped = activeNames.length > 1;
  const otherNames: FilterName[] = isWrapped ? ['categories', 'radiusMeters'] : supportedNames;
  const names = new Set([...activeNames, ...otherNames]);
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: 0, animated: false });
  }, [filters]);

  function renderSwitchChips(name: FilterName): ReactElement[] {
    return getFilterOptions(name, filters, unit).map(({ nextFilters, ...option }) => (
      <Chip key={name} role="checkbox" {...option} onPress={() => onChange(nextFilters)} />
    ));
  }

  function renderSheetChip(name: FilterName): ReactElement {
    const { title } = FILTER_DEFINITIONS[name];
    const options = getFilterOptions(name, filters, unit).filter(option => option.isSelected);
    const description = options.map(option => option.accessibilityLabel).join(', ') || 'any';
    return (
      <Chip
        key={name}
        role="button"
        label={abbreviateFilter(name, filters, unit)}
        accessibilityLabel={`${title}: ${description}`}
        isSelected={activeNames.includes(name)}
        onPress={onEditFilters}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="filter-bar"
      horizontal={!isWrapped}
      scrollEnabled={!isWrapped}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.chips, isWrapped && styles.wrapped]}
    >
      <View style={styles.openNow}>
        <Icon icon={Clock} color="success" size="small" />
        <AppText variant="captionMedium" color="success">
          Open now
        </AppText>
      </View>
      {[...names].flatMap(name =>
        getControlRole(name) === 'switch' ? renderSwitchChips(name) : renderSheetChip(name),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { columnGap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  openNow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
