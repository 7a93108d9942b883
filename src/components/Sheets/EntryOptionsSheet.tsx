import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { useEntryActions } from '../../hooks/lists/useEntryActions';
import { useAppNavigation } from '../../navigation/routes';
import { isExcluded } from '../../utils/lists/skip';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { ListRow } from '../UI/ListRow';

interface EntryOptionsSheetProps {
  entry: WheelEntry;
  now: number;
  onClose: () => void;
}

export function EntryOptionsSheet({ entry, now, onClose }: EntryOptionsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { removeWithUndo, skipEntryToday, includeEntries } = useEntryActions();
  const isSkipped = isExcluded(entry, now);

  function runOption(action: () => void): void {
    onClose();
    action();
  }

  function toggleExclusion(): void {
    if (isSkipped) {
      includeEntries([entry]);
    } else {
      skipEntryToday(entry);
    }
  }

  return (
    <Sheet title={entry.name} onClose={onClose}>
      <ListRow
        icon={Info}
        label="View details"
        onPress={() =>
          runOption(() => navigation.navigate('RestaurantDetails', { restaurant: entry }))
        }
      />
      {entry.source === 'custom' && (
        <ListRow
          icon={Pencil}
          label="Edit"
          onPress={() => runOption(() => navigation.navigate('EntryForm', { entry }))}
        />
      )}
      <ListRow
        icon={isSkipped ? Eye : EyeOff}
        label={isSkipped ? 'Bring back' : 'Skip today'}
        onPress={() => runOption(toggleExclusion)}
      />
      <ListRow
        icon={Trash}
        label="Delete"
        labelColor="linkText"
        onPress={() => runOption(() => removeWithUndo([entry]))}
      />
    </Sheet>
  );
}
