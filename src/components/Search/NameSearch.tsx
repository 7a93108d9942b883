import type { SearchResult } from '@noshwheel/contract';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { LocationFailureMessage, LocationFallbackNotice } from './LocationFailureViews';
import { SearchResultSkeletons } from './SearchResultSkeletons';
import { SUGGESTION_SKELETON_COUNT, SuggestionList } from './SuggestionList';
import { useResolvedArea } from '../../hooks/search/useResolvedArea';
import type { CenterChoice } from '../../utils/search/areaChoice';
import { getOriginName } from '../../utils/search/searchRequest';
import { StatusMessage } from '../UI/StatusMessage';

interface NameSearchProps {
  centerChoice: CenterChoice;
  hasTypedName: boolean;
  /** The typed name as of the last pause in typing. */
  requestedName: string | null;
  onChooseCity: () => void;
  renderSuggestion: (suggestion: SearchResult, originName: string | null) => ReactElement;
}

/** The suggestions around `centerChoice`, or what they still need. */
export function NameSearch({
  centerChoice,
  hasTypedName,
  requestedName,
  onChooseCity,
  renderSuggestion,
}: NameSearchProps): ReactElement {
  const { area, locationFailure, requestLocation } = useResolvedArea(centerChoice);

  if (locationFailure && !area) {
    return (
      <LocationFailureMessage
        failure={locationFailure}
        onRetry={requestLocation}
        alternativeActions={[{ label: 'Choose a city', onPress: onChooseCity }]}
      />
    );
  }
  if (!hasTypedName) {
    return (
      <StatusMessage
        icon={Search}
        title="Have a place in mind?"
        description="Type its name to put it on the wheel, whether or not it's open now."
      />
    );
  }
  if (!area || requestedName === null) {
    return <SearchResultSkeletons rowCount={SUGGESTION_SKELETON_COUNT} />;
  }
  return (
    <>
      {locationFailure && (
        <LocationFallbackNotice failure={locationFailure} onRetry={requestLocation} />
      )}
      <SuggestionList
        // The previous area's suggestions have distances from another origin.
        key={`${area.latitude},${area.longitude}`}
        name={requestedName}
        area={area}
        renderSuggestion={suggestion => renderSuggestion(suggestion, getOriginName(area))}
      />
    </>
  );
}
