import type { ReactElement } from 'react';

import { PlaceForm } from '../components/Lists/PlaceForm';
import { Notice } from '../components/UI/Notice';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { usePlaceForm } from '../hooks/lists/usePlaceForm';
import { useLastDefined } from '../hooks/useLastDefined';
import { LIST_NAVIGATION_STATE, type RouteParams, type RouteProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEntries } from '../store/slices/listsSlice';
import { removeEntriesWithUndo } from '../store/thunks/removals';
import { saveEntryForm } from '../store/thunks/saveEntryForm';
import { LIST_FULL_MESSAGE, MAX_ENTRY_COUNT } from '../utils/lists/entryList';
import type { CustomEntryInput, WheelEntry } from '../utils/lists/wheelEntry';
import type { FoundSnapshot } from '../utils/restaurant/restaurantSnapshot';

const EDIT_TITLES = { custom: 'Edit place', found: 'Edit notes' };

export function EntryFormScreen({
  navigation,
  route,
}: RouteProps<'EntryForm' | 'FindEntry'>): ReactElement {
  const { entryId, name = '' }: RouteParams['EntryForm'] = route.params ?? {};
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectEntries);
  const editedEntry = useLastDefined(entries.find(({ id }) => id === entryId));
  const customEntry = editedEntry?.source === 'custom' ? editedEntry : null;
  const otherEntries = entries.filter(({ id }) => id !== entryId);
  const formState = usePlaceForm({
    name: editedEntry?.name ?? name,
    category: customEntry?.categoryTitles[0] ?? '',
    address: customEntry?.address ?? '',
    notes: editedEntry?.notes ?? '',
  });

  function saveEntry(input: CustomEntryInput, restaurant: FoundSnapshot | null): void {
    if (!dispatch(saveEntryForm(editedEntry?.id, input, restaurant))) {
      return;
    }
    formState.allowLeaving();
    if (editedEntry) {
      navigation.goBack();
    } else {
      navigation.popTo('EntryList');
    }
  }

  function deleteEntry(entry: WheelEntry): void {
    dispatch(removeEntriesWithUndo([entry]));
    formState.allowLeaving();
    // Also closes the entry's Details and Result screens.
    navigation.reset(LIST_NAVIGATION_STATE);
  }

  const header = editedEntry ? (
    <ScreenHeader
      title={EDIT_TITLES[editedEntry.source]}
      actions={[{ label: 'Delete', onPress: () => deleteEntry(editedEntry) }]}
    />
  ) : (
    <ScreenHeader
      title="Add my own"
      actions={[{ label: 'Add several', onPress: () => navigation.replace('PasteEntries') }]}
    />
  );

  return (
    <PlaceForm
      state={formState}
      header={header}
      notice={otherEntries.length >= MAX_ENTRY_COUNT && <Notice message={LIST_FULL_MESSAGE} />}
      foundRestaurant={editedEntry?.source === 'found' ? editedEntry : null}
      otherEntries={otherEntries}
      startsWithSearch={route.name === 'FindEntry'}
      onSave={saveEntry}
    />
  );
}
