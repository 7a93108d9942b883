import type { SearchMode } from '@noshwheel/contract';

import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/slices/settingsSlice';

export function useOpenSearch(): (mode: SearchMode, options?: { showFilters: boolean }) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (searchMode, options) => {
    dispatch(updateSettings({ searchMode }));
    navigation.navigate('RestaurantSearch', options);
  };
}
