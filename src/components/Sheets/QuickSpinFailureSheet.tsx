import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  dismissQuickSpin,
  type QuickSpinFailure,
  retryQuickSpin,
  selectQuickSpinRequest,
} from '../../store/slices/quickSpinSlice';
import { setPlannedTime } from '../../store/slices/spinsSlice';
import { formatTimeOfDay, parseLocalTime } from '../../utils/hours/localTime';
import { postponeByOneDay } from '../../utils/hours/plannedTimeOptions';
import type { VisitTime } from '../../utils/hours/visitTime';
import { FewCandidatesMessage } from '../QuickSpin/FewCandidatesMessage';
import { LastPositionNotice } from '../QuickSpin/LastPositionNotice';
import { LocationFailureMessage } from '../Search/LocationFailureViews';
import { getFailureContent, UNCOVERED_AREA_CONTENT } from '../Search/searchStatusContent';
import { StatusMessage } from '../UI/StatusMessage';

interface QuickSpinFailureSheetProps {
  failure: QuickSpinFailure;
  visitTime: VisitTime;
  canSpinList: boolean;
  onSpinList: () => void;
  onEditOptions: () => void;
  onEditArea: () => void;
}

export function QuickSpinFailureSheet({
  failure,
  visitTime,
  canSpinList,
  onSpinList,
  onEditOptions,
  onEditArea,
}: QuickSpinFailureSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { filters } = useAppSelector(selectQuickSpinRequest);
  const areaAction = { label: 'Choose a city or zip', onPress: onEditArea };
  const addAction = { label: 'Add my own', onPress: () => navigation.navigate('EntryForm') };
  const listAction = canSpinList ? { label: 'Spin my list', onPress: onSpinList } : addAction;

  function retrySearch(): void {
    dispatch(retryQuickSpin(filters));
  }

  function retryNextDay(plannedTime: string): void {
    dispatch(setPlannedTime(postponeByOneDay(plannedTime)));
    retrySearch();
  }

  function closeSheet(): void {
    dispatch(dismissQuickSpin());
  }

  function renderMessage(): ReactElement {
    switch (failure.kind) {
      case 'locationFailed':
        return (
          <LocationFailureMessage
            failure={failure.cause}
            onRetry={retrySearch}
            alternativeActions={[areaAction]}
            onOpenSettings={closeSheet}
          />
        );
      case 'searchFailed': {
        const retryAction = { label: 'Retry', onPress: retrySearch };
        const actions = failure.cause === 'zipNotFound' ? [areaAction] : [retryAction, listAction];
        return <StatusMessage {...getFailureContent(failure.cause)} actions={actions} />;
      }
      case 'areaUncovered':
        return <StatusMessage {...UNCOVERED_AREA_CONTENT} actions={[addAction, areaAction]} />;
      case 'timePassed':
        return (
          <StatusMessage
            icon={Clock}
            title={`It's already past ${formatTimeOfDay(parseLocalTime(failure.plannedTime))} there`}
            actions={[
              { label: 'Same time tomorrow', onPress: () => retryNextDay(failure.plannedTime) },
              { label: 'Pick for right now', onPress: retrySearch },
            ]}
          />
        );
      case 'tooFewCandidates':
      case 'poolExhausted':
        return (
          <FewCandidatesMessage
            isPoolExhausted={failure.kind === 'poolExhausted'}
            visitTime={visitTime}
            onEditOptions={onEditOptions}
          />
        );
    }
  }

  return (
    <Sheet title="Pick for me" onClose={closeSheet}>
      <LastPositionNotice />
      {renderMessage()}
    </Sheet>
  );
}
