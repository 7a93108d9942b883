import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { useOpenSearch } from '../../hooks/search/useOpenSearch';
import { useAppNavigation } from '../../navigation/routes';
import type { QuickSpinFailure } from '../../store/thunks/createQuickSpin';
import { LocationFailureMessage } from '../Search/LocationFailureViews';
import { getFailureContent, NO_RESULTS_CONTENT } from '../Search/searchStatusContent';
import { StatusMessage } from '../UI/StatusMessage';

interface QuickSpinFailureSheetProps {
  result: QuickSpinFailure;
  canSpinList: boolean;
  onSpinList: () => void;
  onRetry: () => void;
  onClose: () => void;
}

export function QuickSpinFailureSheet({
  result,
  canSpinList,
  onSpinList,
  onRetry,
  onClose,
}: QuickSpinFailureSheetProps): ReactElement {
  const openSearch = useOpenSearch();
  const navigation = useAppNavigation();
  const alternativeAction = canSpinList
    ? { label: 'Spin my list', onPress: onSpinList }
    : { label: 'Add my own', onPress: () => navigation.navigate('EntryForm') };

  return (
    <Sheet title="Open near me" onClose={onClose}>
      {result.status === 'locationFailed' && (
        <LocationFailureMessage
          failure={result.failure}
          onRetry={onRetry}
          alternativeActions={[
            { label: 'Use the map', onPress: () => openSearch('map') },
            { label: 'Use a zip code', onPress: () => openSearch('zip') },
          ]}
          onOpenSettings={onClose}
        />
      )}
      {result.status === 'searchFailed' && (
        <StatusMessage
          {...getFailureContent(result.failure)}
          actions={[{ label: 'Retry', onPress: onRetry }, alternativeAction]}
        />
      )}
      {result.status === 'noResults' && (
        <StatusMessage
          {...NO_RESULTS_CONTENT}
          description="Places that close within 30 minutes are left out."
          actions={[{ label: 'Change filters', onPress: () => openSearch('near') }]}
        />
      )}
    </Sheet>
  );
}
