import { restrictFilters } from '../../utils/search/searchFilters';
import { formatQuickSpinOptions, type QuickSpinOptions } from '../../utils/wheel/quickSpin';
import { selectQuickSpinRequest } from '../slices/quickSpinSlice';
import { selectSourceInfo } from '../slices/searchCacheSlice';
import { selectUnit } from '../slices/settingsSlice';
import type { RootState } from '../store';

function selectLabel(state: RootState, { areaChoice, filters }: QuickSpinOptions): string {
  const supportedFilters = restrictFilters(filters, selectSourceInfo(state));
  return formatQuickSpinOptions({ areaChoice, filters: supportedFilters }, selectUnit(state));
}

/** Names the options that the next quick spin applies. */
export function selectQuickSpinOptionsLabel(state: RootState): string {
  return selectLabel(state, state.quickSpin);
}

/** Names the options that the latest quick spin applied. */
export function selectQuickSpinRequestLabel(state: RootState): string {
  return selectLabel(state, selectQuickSpinRequest(state));
}
