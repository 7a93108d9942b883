import { CANDIDATE_OPEN_MINUTES } from '@noshwheel/contract';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useSourceInfo } from '../../hooks/search/useSourceInfo';
import { useEligibility } from '../../hooks/wheel/useEligibility';
import { useSpinNavigation } from '../../hooks/wheel/useSpinNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQuickSpinRequestLabel } from '../../store/selectors/quickSpinLabels';
import {
  retryQuickSpin,
  selectQuickSpinRequest,
  startQuickSpin,
} from '../../store/slices/quickSpinSlice';
import { selectUnit } from '../../store/slices/settingsSlice';
import { formatPlannedTime, type VisitTime } from '../../utils/hours/visitTime';
import { getFilterRelaxations } from '../../utils/wheel/quickSpin';
import type { ButtonAction } from '../UI/Button';
import { StatusMessage } from '../UI/StatusMessage';

interface FewCandidatesMessageProps {
  /** True when the pool had candidates, which were then rejected or have closed. */
  isPoolExhausted: boolean;
  visitTime: VisitTime;
  onEditOptions: () => void;
}

function formatMatchCount(count: number, hasRejections: boolean): string {
  if (count === 0) {
    return hasRejections ? 'No other places match' : 'No open places match';
  }
  const quantity = hasRejections ? `${count} more` : count;
  return `Only ${quantity} ${count === 1 ? 'place matches' : 'places match'}`;
}

/** Names the options that left too few candidates, and offers the ways to get more. */
export function FewCandidatesMessage({
  isPoolExhausted,
  visitTime: { now, plannedTime },
  onEditOptions,
}: FewCandidatesMessageProps): ReactElement {
  const dispatch = useAppDispatch();
  const { spinWheel } = useSpinNavigation();
  const request = useAppSelector(selectQuickSpinRequest);
  const requestLabel = useAppSelector(selectQuickSpinRequestLabel);
  const candidateCount = useEligibility({ wheelKind: 'temporary', now }).eligibleEntries.length;
  const relaxations = getFilterRelaxations(request, useSourceInfo(), useAppSelector(selectUnit));
  const hasRejections = request.rejectedProviderIds.length > 0;
  const timeLabel = plannedTime === null ? 'now' : `at ${formatPlannedTime(plannedTime, now)}`;

  const actions: ButtonAction[] = relaxations.map(({ label, filters }) => ({
    label,
    onPress: () => dispatch(retryQuickSpin(filters)),
  }));
  if (candidateCount > 0) {
    actions.push({
      label: candidateCount === 1 ? 'Show that one' : `Spin these ${candidateCount}`,
      onPress: () => spinWheel('temporary', 'onlyMatch'),
    });
  } else if (isPoolExhausted || hasRejections) {
    actions.push({ label: 'Start over', onPress: () => dispatch(startQuickSpin()) });
  }

  return (
    <StatusMessage
      icon={candidateCount > 0 ? Search : SearchX}
      title={
        isPoolExhausted
          ? 'No open places left on this wheel'
          : formatMatchCount(candidateCount, hasRejections)
      }
      description={`${requestLabel}\nOpen ${timeLabel} and for ${CANDIDATE_OPEN_MINUTES} more minutes`}
      actions={[...actions, { label: 'Change options', onPress: onEditOptions }]}
    />
  );
}
