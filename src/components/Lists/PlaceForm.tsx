import { type ReactElement, type ReactNode, useState } from 'react';

import { EntryFields, NotesField } from './EntryFields';
import type { PlaceFormState } from '../../hooks/lists/usePlaceForm';
import { useAppNavigation } from '../../navigation/routes';
import type { CustomEntryInput, WheelEntry } from '../../utils/lists/wheelEntry';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { DiscardDialog } from '../Popups/DiscardDialog';
import { CategorySheet } from '../Sheets/CategorySheet';
import { FindRestaurantSheet } from '../Sheets/FindRestaurantSheet';
import { Button } from '../UI/Button';
import { FormLayout } from '../UI/FormLayout';
import { ListRow } from '../UI/ListRow';
import { Screen } from '../UI/Screen';

interface PlaceFormProps {
  state: PlaceFormState;
  header: ReactElement;
  /** Shown above the fields. */
  notice: ReactNode;
  /** Of a found restaurant, only the notes can be edited. */
  foundRestaurant: FoundSnapshot | null;
  /** The entries whose names count as duplicates. */
  otherEntries: WheelEntry[];
  startsWithSearch?: boolean;
  /** `restaurant` is the search result that the user chose, if any. */
  onSave: (input: CustomEntryInput, restaurant: FoundSnapshot | null) => void;
}

/** The whole screen of the form, for an entry or for a row under review. */
export function PlaceForm({
  state: { form, discardPrompt },
  header,
  notice,
  foundRestaurant,
  otherEntries,
  startsWithSearch = false,
  onSave,
}: PlaceFormProps): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'category' | 'search' | null>(
    startsWithSearch ? 'search' : null,
  );

  function submitForm(restaurant: FoundSnapshot | null): void {
    setOpenSheet(null);
    // Validation is asynchronous, so a second tap on Save can finish after the first has left.
    form.handleSubmit(input => navigation.isFocused() && onSave(input, restaurant))();
  }

  const sheets = {
    category: (
      <CategorySheet
        selectedLabel={form.getValues('category')}
        onSelect={label => {
          form.setValue('category', label, { shouldDirty: true, shouldValidate: true });
          setOpenSheet(null);
        }}
        onClose={() => setOpenSheet(null)}
      />
    ),
    search: (
      <FindRestaurantSheet
        name={form.getValues('name')}
        onSelect={submitForm}
        onClose={() => setOpenSheet(null)}
      />
    ),
  };

  return (
    <Screen
      overlay={
        discardPrompt ? <DiscardDialog {...discardPrompt} /> : openSheet && sheets[openSheet]
      }
    >
      {header}
      <FormLayout submitButton={<Button label="Save" isLarge onPress={() => submitForm(null)} />}>
        {foundRestaurant && (
          <ListRow
            isCard
            label={foundRestaurant.name}
            description={foundRestaurant.address ?? undefined}
          />
        )}
        {notice}
        {!foundRestaurant && (
          <EntryFields
            form={form}
            otherEntries={otherEntries}
            onPickCategory={() => setOpenSheet('category')}
            onSearch={() => setOpenSheet('search')}
          />
        )}
        <NotesField control={form.control} />
      </FormLayout>
    </Screen>
  );
}
