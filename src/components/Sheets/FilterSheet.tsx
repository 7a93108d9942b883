import { DEFAULT_FILTERS, type SearchFilters } from '@noshwheel/contract';
import { type ReactElement, useState } from 'react';

import { Sheet } from './Sheet';
import { FilterControls } from '../Search/FilterControls';

interface FilterSheetProps {
  initialFilters: SearchFilters;
  /** Receives the edited filters however the sheet is closed, so several edits cost one search. */
  onClose: (filters: SearchFilters) => void;
}

export function FilterSheet({ initialFilters, onClose }: FilterSheetProps): ReactElement {
  const [filters, setFilters] = useState(initialFilters);

  return (
    <Sheet
      title="Filters"
      headerAction={{ label: 'Reset', onPress: () => setFilters(DEFAULT_FILTERS) }}
      footerAction={{ label: 'Show places', onPress: () => onClose(filters) }}
      onClose={() => onClose(filters)}
    >
      <FilterControls filters={filters} onChange={setFilters} />
    </Sheet>
  );
}
