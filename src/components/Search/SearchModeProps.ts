import type { SearchMode } from '@noshwheel/contract';

import type { SearchFilters } from '../../utils/search/searchFilters';

/** The props of each mode's component. */
export interface SearchModeProps {
  filters: SearchFilters;
  onEditFilters: () => void;
  onSelectMode: (mode: SearchMode) => void;
}
