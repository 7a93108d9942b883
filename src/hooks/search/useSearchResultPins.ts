import type { SearchResult } from '@noshwheel/contract';

import type { MapPin } from '../../services/PlatformComponents';
import { useAppSelector } from '../../store/hooks';
import { selectEntries } from '../../store/slices/listsSlice';
import { findEntry } from '../../utils/lists/entryList';
import { useColors } from '../useColors';

export function useSearchResultPins(searchResults: SearchResult[]): MapPin[] {
  const colors = useColors();
  const entries = useAppSelector(selectEntries);

  return searchResults.map(({ providerId, name, latitude, longitude }) => {
    const pin = { id: providerId, title: name, latitude, longitude };
    return findEntry(entries, { providerId })
      ? { ...pin, color: colors.primary, description: 'On the wheel' }
      : { ...pin, color: colors.selectedChip };
  });
}
