import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectQuickSpinFilters } from '../../store/slices/quickSpinSlice';
import { selectUnit } from '../../store/slices/settingsSlice';
import { formatActiveFilters } from '../../utils/search/searchFilters';
import { AppText } from '../UI/AppText';

/** Names the options that the temporary wheel was filled with. */
export function QuickSpinCaption(): ReactElement {
  const filters = useAppSelector(selectQuickSpinFilters);
  const unit = useAppSelector(selectUnit);
  return (
    <AppText variant="caption" color="onSecondary" isCentered>
      {formatActiveFilters(filters, unit)}
    </AppText>
  );
}
