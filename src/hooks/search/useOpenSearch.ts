import type { SearchMode } from '@noshwheel/contract';

import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { setSearchMode } from '../../store/slices/searchSlice';

export function useOpenSearch(): (mode: SearchMode) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return searchMode => {
    dispatch(setSearchMode(searchMode));
    navigation.navigate('RestaurantSearch');
  };
}
