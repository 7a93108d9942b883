import type { SearchFilters } from '@noshwheel/contract';
import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { FilterControl } from '../Search/FilterControls';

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
      footerAction={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      <FilterControl name="categories" filters={filters} onChange={onChange} />
    </Sheet>
  );
}
