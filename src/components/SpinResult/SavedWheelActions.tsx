import type { ReactElement } from 'react';

import { ActionRow } from './ActionRow';
import type { ShownPick } from '../../hooks/wheel/usePick';
import { useAppDispatch } from '../../store/hooks';
import { removeEntriesWithUndo } from '../../store/thunks/removals';
import { skipEntryForDay } from '../../store/thunks/skips';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { Button } from '../UI/Button';

interface SavedWheelActionsProps {
  pick: ShownPick;
  entry: WheelEntry;
}

/** The ways to reject a pick from the active list. */
export function SavedWheelActions({ pick, entry }: SavedWheelActionsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!pick.canReject) {
    return null;
  }
  return (
    <ActionRow>
      <Button
        label={'Skip today\nand spin again'}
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
