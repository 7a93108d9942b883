import type { ReactElement } from 'react';

import { ActionRow } from './ActionRow';
import type { ShownPick } from '../../hooks/wheel/usePick';
import { useAppDispatch } from '../../store/hooks';
import { removeEntriesWithUndo } from '../../store/thunks/removals';
import { skipEntryForDay } from '../../store/thunks/skips';
import { getVisitInstant, type VisitTime } from '../../utils/hours/visitTime';
import { formatSkipPeriod } from '../../utils/lists/skip';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { Button } from '../UI/Button';

interface SavedWheelActionsProps {
  pick: ShownPick;
  entry: WheelEntry;
  visitTime: VisitTime;
}

/** The ways to reject a pick from the active list. */
export function SavedWheelActions({
  pick,
  entry,
  visitTime,
}: SavedWheelActionsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!pick.canReject) {
    return null;
  }
  const skipPeriod = formatSkipPeriod(getVisitInstant(visitTime, null), visitTime.now);
  return (
    <ActionRow>
      <Button
        label={`Skip ${skipPeriod}\nand spin again`}
        variant="quiet"
        onPress={() => pick.spinAgain(() => dispatch(skipEntryForDay(entry.id)))}
      />
      <Button
        label={'Remove from wheel\nand spin again'}
        variant="quiet"
        onPress={() => pick.spinAgain(() => dispatch(removeEntriesWithUndo([entry])))}
      />
    </ActionRow>
  );
}
