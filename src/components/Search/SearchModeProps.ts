import type { SearchFilters, SearchMode } from '@noshwheel/contract';

/** The props of each mode's component. */
export interface SearchModeProps {
  filters: SearchFilters;
  onEditFilters: () => void;
  onSelectMode: (mode: SearchMode) => void;
}
