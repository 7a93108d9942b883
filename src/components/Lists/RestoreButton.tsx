import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { undoRemovals } from '../../store/thunks/removals';
import { formatRemovals, getItemIds, type Removal } from '../../utils/lists/removal';
import { Button } from '../UI/Button';

interface RestoreButtonProps {
  removals: Removal[];
}

/** Undoes removals after their toast has timed out or been replaced. */
export function RestoreButton({ removals }: RestoreButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (removals.length === 0) {
    return null;
  }
  return (
    <Button
      label={`Restore ${formatRemovals(removals)}`}
      icon={Undo2}
      variant="text"
      onPress={() => dispatch(undoRemovals(getItemIds(removals)))}
    />
  );
}
