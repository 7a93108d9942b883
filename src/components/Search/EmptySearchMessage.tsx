import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import {
  getFailureContent,
  NO_RESULTS_CONTENT,
  UNCOVERED_AREA_CONTENT,
} from './searchStatusContent';
import type { RestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { StatusMessage } from '../UI/StatusMessage';

interface EmptySearchMessageProps {
  search: RestaurantSearch;
  onEditFilters: () => void;
}

/** Says why a finished search lists nothing, and offers the ways forward. */
export function EmptySearchMessage({
  search: { response, failure, refreshSearch },
  onEditFilters,
}: EmptySearchMessageProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);

  if (failure === 'zipNotFound') {
    return <StatusMessage {...getFailureContent(failure)} />;
  }
  if (failure) {
    const retryAction = { label: 'Retry', onPress: refreshSearch };
    const backAction = { label: 'Back to the wheel', onPress: () => navigation.popTo('Wheel') };
    // The search resumes by itself when the connection returns.
    const actions = isOffline ? [backAction] : [retryAction, backAction];
    return <StatusMessage {...getFailureContent(failure)} actions={actions} />;
  }
  if (response?.isAreaCovered === false) {
    const actions = [{ label: 'Add my own', onPress: () => navigation.navigate('EntryForm') }];
    return <StatusMessage {...UNCOVERED_AREA_CONTENT} actions={actions} />;
  }
  if (response?.hasMore) {
    const actions = [{ label: 'Search again', onPress: refreshSearch }];
    return <StatusMessage icon={Clock} title="The nearest places have closed" actions={actions} />;
  }
  const actions = [{ label: 'Change filters', onPress: onEditFilters }];
  return <StatusMessage {...NO_RESULTS_CONTENT} actions={actions} />;
}
