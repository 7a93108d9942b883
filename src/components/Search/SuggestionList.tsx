import type { SearchResult } from '@noshwheel/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { ApiFailureNotice } from './ApiFailureNotice';
import { SearchResultSkeletons } from './SearchResultSkeletons';
import { getApiFailure } from '../../api/apiFailure';
import { useGetSuggestionsQuery } from '../../api/restaurantApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRetryOnReconnect } from '../../hooks/useRetryOnReconnect';
import type { CenteredArea } from '../../utils/search/searchRequest';
import { formatPlaceCount } from '../../utils/text/countText';
import { StatusMessage } from '../UI/StatusMessage';

export const SUGGESTION_SKELETON_COUNT = 2;

interface SuggestionListProps {
  name: string;
  area: CenteredArea;
  renderSuggestion: (suggestion: SearchResult) => ReactElement;
}

/** When `name` changes, the previous suggestions stay listed until the response arrives. */
export function SuggestionList({
  name,
  area,
  renderSuggestion,
}: SuggestionListProps): ReactElement {
  const { latitude, longitude, localityName } = area;
  const query = useGetSuggestionsQuery({ name, latitude, longitude });
  const suggestions = query.isError ? [] : (query.data?.results ?? []);
  useRetryOnReconnect(query.isError, query.refetch);
  useAnnouncement(suggestions.length > 0 ? `${formatPlaceCount(suggestions.length)} found` : null);

  if (query.isError) {
    return <ApiFailureNotice failure={getApiFailure(query.error)} onRetry={query.refetch} />;
  }
  if (suggestions.length > 0) {
    return <>{suggestions.map(renderSuggestion)}</>;
  }
  if (query.isFetching) {
    return <SearchResultSkeletons rowCount={SUGGESTION_SKELETON_COUNT} />;
  }
  return (
    <StatusMessage
      icon={SearchX}
      title={`No place by that name near ${localityName ?? 'you'}`}
      description="Check the spelling, look in another city, or add it yourself."
    />
  );
}
