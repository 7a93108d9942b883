import type { SearchFilters } from '@noshwheel/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Sheet } from './Sheet';
import { SPACING } from '../../theme';
import { FilterControl } from '../Search/FilterControls';
import { Button } from '../UI/Button';

interface FoodSheetProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FoodSheet({ filters, onChange, onClose }: FoodSheetProps): ReactElement {
  return (
    <Sheet
      title="Food"
      headerAction={{ label: 'Clear', onPress: () => onChange({ ...filters, categories: [] }) }}
      onClose={onClose}
    >
      <FilterControl name="categories" filters={filters} onChange={onChange} />
      <Button label="Done" isLarge onPress={onClose} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
