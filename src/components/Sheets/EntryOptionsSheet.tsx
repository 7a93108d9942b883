import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { endSkips } from '../../store/slices/listsSlice';
import { removeEntriesWithUndo } from '../../store/thunks/removals';
import { skipEntryForDay } from '../../store/thunks/skips';
import { getRestaurantKey } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { ListRow } from '../UI/ListRow';

interface EntryOptionsSheetProps {
  entry: WheelEntry;
  isSkipped: boolean;
  onClose: () => void;
}

export function EntryOptionsSheet({
  entry,
  isSkipped,
  onClose,
}: EntryOptionsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function runOption(action: () => void): void {
    onClose();
    action();
  }

  function toggleSkip(): void {
    if (isSkipped) {
      dispatch(endSkips([entry.id]));
    } else {
      dispatch(skipEntryForDay(entry.id));
    }
  }

  return (
    <Sheet title={entry.name} onClose={onClose}>
      <ListRow
        icon={Info}
        label="View details"
        onPress={() =>
          runOption(() => navigation.navigate('RestaurantDetails', getRestaurantKey(entry)))
        }
      />
      {entry.source === 'custom' && (
        <ListRow
          icon={Pencil}
          label="Edit"
          onPress={() => runOption(() => navigation.navigate('EntryForm', { entryId: entry.id }))}
        />
      )}
      <ListRow
        icon={isSkipped ? Eye : EyeOff}
        label={isSkipped ? 'Bring back' : 'Skip today'}
        onPress={() => runOption(toggleSkip)}
      />
      <ListRow
        icon={Trash}
        label="Delete"
        labelColor="linkText"
        onPress={() => runOption(() => dispatch(removeEntriesWithUndo([entry])))}
      />
    </Sheet>
  );
}
