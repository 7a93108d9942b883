import {
  CATEGORY_ALIASES,
  DEFAULT_FILTERS,
  getCategoryLabel,
  PRICE_LEVELS,
  type SearchFilters,
  type SourceInfo,
} from '@noshwheel/contract';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { SPACING } from '../../theme';
import { formatRadius } from '../../utils/restaurant/distance';
import { describePrice, formatPrice } from '../../utils/restaurant/restaurantText';
import {
  isFilterSupported,
  RADIUS_OPTIONS_METERS,
  toggleValue,
} from '../../utils/search/searchFilters';
import { Button } from '../UI/Button';
import { Chip, ChipGroup } from '../UI/Chip';
import { Section } from '../UI/Section';
import { SegmentedControl } from '../UI/SegmentedControl';
import { SwitchRow } from '../UI/SwitchRow';

interface FilterSheetProps {
  initialFilters: SearchFilters;
  sourceInfo: SourceInfo | null;
  /** Receives the edited filters however the sheet is closed, so several edits cost one search. */
  onClose: (filters: SearchFilters) => void;
}

export function FilterSheet({
  initialFilters,
  sourceInfo,
  onClose,
}: FilterSheetProps): ReactElement {
  const unit = useAppSelector(selectUnit);
  const [filters, setFilters] = useState(initialFilters);
  const { categories, priceLevels } = filters;

  function updateFilters(changes: Partial<SearchFilters>): void {
    setFilters({ ...filters, ...changes });
  }

  return (
    <Sheet
      title="Filters"
      headerAction={{ label: 'Reset', onPress: () => setFilters(DEFAULT_FILTERS) }}
      onClose={() => onClose(filters)}
    >
      <View style={styles.sections}>
        <Section title="Food">
          <ChipGroup>
            {CATEGORY_ALIASES.map(alias => (
              <Chip
                key={alias}
                role="checkbox"
                label={getCategoryLabel(alias)}
                isSelected={categories.includes(alias)}
                onPress={() => updateFilters({ categories: toggleValue(categories, alias) })}
              />
            ))}
          </ChipGroup>
        </Section>
        {isFilterSupported(sourceInfo, 'priceLevels') && (
          <Section title="Price">
            <ChipGroup>
              {PRICE_LEVELS.map(level => (
                <Chip
                  key={level}
                  role="checkbox"
                  label={formatPrice(level)}
                  accessibilityLabel={describePrice(level)}
                  isSelected={priceLevels.includes(level)}
                  onPress={() => updateFilters({ priceLevels: toggleValue(priceLevels, level) })}
                  style={styles.priceChip}
                />
              ))}
            </ChipGroup>
          </Section>
        )}
        <Section title="Distance">
          <SegmentedControl
            label="Distance"
            options={RADIUS_OPTIONS_METERS.map(value => ({
              value,
              label: formatRadius(value, unit),
            }))}
            selectedValue={filters.radiusMeters}
            onSelect={radiusMeters => updateFilters({ radiusMeters })}
          />
        </Section>
        {isFilterSupported(sourceInfo, 'includeUnknownHours') && (
          <SwitchRow
            icon={Clock}
            label="Include places with no listed hours"
            isOn={filters.includeUnknownHours}
            onChange={includeUnknownHours => updateFilters({ includeUnknownHours })}
          />
        )}
        <Button label="Show places" isLarge onPress={() => onClose(filters)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  priceChip: { flexGrow: 1, minWidth: '22%' },
});
