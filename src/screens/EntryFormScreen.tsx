import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { EntryFields } from '../components/Lists/EntryFields';
import { DiscardDialog } from '../components/Popups/DiscardDialog';
import { CategorySheet } from '../components/Sheets/CategorySheet';
import { Button } from '../components/UI/Button';
import { FormLayout } from '../components/UI/FormLayout';
import { Notice } from '../components/UI/Notice';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useLastDefined } from '../hooks/useLastDefined';
import type { RouteProps } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { editCustomEntry, selectEntries } from '../store/slices/listsSlice';
import { addEntry } from '../store/thunks/additions';
import { removeEntriesWithUndo } from '../store/thunks/removals';
import { LIST_FULL_MESSAGE, MAX_ENTRY_COUNT } from '../utils/lists/entryList';
import { entryFormSchema } from '../utils/lists/formSchemas';
import {
  createCustomEntry,
  type CustomEntryInput,
  type WheelEntry,
} from '../utils/lists/wheelEntry';

export function EntryFormScreen({ navigation, route }: RouteProps<'EntryForm'>): ReactElement {
  const entries = useAppSelector(selectEntries);
  const editedEntry = useLastDefined(entries.find(({ id }) => id === route.params?.entryId));
  const { getRandomBytes } = useServices();
  const dispatch = useAppDispatch();
  const otherEntries = entries.filter(({ id }) => id !== editedEntry?.id);
  const [isPickingCategory, setIsPickingCategory] = useState(false);
  const form = useForm<CustomEntryInput>({
    resolver: zodResolver(entryFormSchema),
    mode: 'onChange',
    defaultValues: {
      name: editedEntry?.name ?? route.params?.name ?? '',
      category: editedEntry?.categoryTitles[0] ?? '',
      address: editedEntry?.address ?? '',
      notes: editedEntry?.notes ?? '',
    },
  });
  const { discardPrompt, allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  function showList(): void {
    allowLeaving();
    navigation.popTo('EntryList');
  }

  function saveEntry(input: CustomEntryInput): void {
    // Validation is asynchronous, so a second tap on Save can get here after the first has left.
    if (!navigation.isFocused()) {
      return;
    }
    if (editedEntry) {
      dispatch(editCustomEntry({ id: editedEntry.id, input }));
      showList();
    } else if (dispatch(addEntry(createCustomEntry(input, getRandomBytes)))) {
      showList();
    }
  }

  function deleteEntry(entry: WheelEntry): void {
    dispatch(removeEntriesWithUndo([entry]));
    allowLeaving();
    // Also closes the entry's Details and Result screens.
    navigation.reset({ index: 1, routes: [{ name: 'Wheel' }, { name: 'EntryList' }] });
  }

  const categorySheet = isPickingCategory && (
    <CategorySheet
      selectedLabel={form.getValues('category')}
      onSelect={label => {
        form.setValue('category', label, { shouldDirty: true, shouldValidate: true });
        setIsPickingCategory(false);
      }}
      onClose={() => setIsPickingCategory(false)}
    />
  );

  return (
    <Screen overlay={discardPrompt ? <DiscardDialog {...discardPrompt} /> : categorySheet}>
      <ScreenHeader
        title={editedEntry ? 'Edit place' : 'Add my own'}
        actions={[
          editedEntry
            ? { label: 'Delete', onPress: () => deleteEntry(editedEntry) }
            : { label: 'Add several', onPress: () => navigation.replace('PasteEntries') },
        ]}
      />
      <FormLayout
        submitButton={<Button label="Save" isLarge onPress={form.handleSubmit(saveEntry)} />}
      >
        {otherEntries.length >= MAX_ENTRY_COUNT && <Notice message={LIST_FULL_MESSAGE} />}
        <EntryFields
          form={form}
          otherEntries={otherEntries}
          shouldFocusName={!editedEntry}
          onPickCategory={() => setIsPickingCategory(true)}
        />
      </FormLayout>
    </Screen>
  );
}
