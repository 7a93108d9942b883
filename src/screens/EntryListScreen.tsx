import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { AddEntryButtons } from '../components/Lists/AddEntryButtons';
import { EntryListContent } from '../components/Lists/EntryListContent';
import { Dialog } from '../components/Popups/Dialog';
import { Button } from '../components/UI/Button';
import { Screen } from '../components/UI/Screen';
import { ScreenFooter } from '../components/UI/ScreenFooter';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useLinking } from '../hooks/useLinking';
import type { RouteProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectActiveList } from '../store/slices/listsSlice';
import { removeEntriesWithUndo } from '../store/thunks/removals';
import { formatListShareText } from '../utils/lists/shareText';
import { formatPlaceCount } from '../utils/text/countText';

export function EntryListScreen({ navigation }: RouteProps<'EntryList'>): ReactElement {
  const dispatch = useAppDispatch();
  const list = useAppSelector(selectActiveList);
  const { shareText } = useLinking();
  const hasLargeText = useHasLargeText();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearEntries(): void {
    setIsConfirmingClear(false);
    dispatch(removeEntriesWithUndo(list.entries));
  }

  const headerActions = [
    { label: 'Share', icon: Share, onPress: () => shareText(formatListShareText(list)) },
    { label: 'Clear all', onPress: () => setIsConfirmingClear(true) },
  ];
  const overlay = isConfirmingClear && (
    <Dialog
      title={`Clear ${list.name}?`}
      message={`This removes ${formatPlaceCount(list.entries.length)} from the wheel.`}
      confirmAction={{ label: 'Clear all', onPress: clearEntries }}
      onCancel={() => setIsConfirmingClear(false)}
    />
  );

  // With large text these scroll with the list, since a fixed footer would leave it no room.
  const addButtons = (
    <>
      <AddEntryButtons customEntryVariant="primary" />
      <Button
        label="Add several"
        variant="text"
        onPress={() => navigation.navigate('PasteEntries')}
      />
    </>
  );

  return (
    <Screen overlay={overlay}>
      <ScreenHeader title={list.name} actions={list.entries.length > 0 ? headerActions : []} />
      <EntryListContent>{hasLargeText && addButtons}</EntryListContent>
      {!hasLargeText && <ScreenFooter>{addButtons}</ScreenFooter>}
    </Screen>
  );
}
