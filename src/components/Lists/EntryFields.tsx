import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { SPACING } from '../../theme';
import { MAX_FIELD_LENGTHS } from '../../utils/lists/formSchemas';
import type { CustomEntryInput, WheelEntry } from '../../utils/lists/wheelEntry';
import { parseQueryName } from '../../utils/search/queryName';
import { findByName } from '../../utils/text/nameMatching';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { FormField } from '../UI/FormField';
import { IconButton } from '../UI/IconButton';
import { Notice } from '../UI/Notice';
import type { TextFieldProps } from '../UI/TextField';

interface EntryFieldsProps {
  form: UseFormReturn<CustomEntryInput>;
  /** The entries whose names count as duplicates. */
  otherEntries: WheelEntry[];
  onPickCategory: () => void;
  onSearch: () => void;
}

export function EntryFields({
  form: { control, formState, setFocus },
  otherEntries,
  onPickCategory,
  onSearch,
}: EntryFieldsProps): ReactElement {
  const name = useWatch({ control, name: 'name' });
  const duplicate = findByName(otherEntries, name);

  function getReturnKeyProps(nextField: keyof CustomEntryInput): Partial<TextFieldProps> {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  return (
    <>
      <View style={styles.group}>
        <FormField
          control={control}
          name="name"
          label="Name"
          autoFocus={formState.defaultValues?.name === ''}
          autoCapitalize="words"
          {...getReturnKeyProps('category')}
        />
        {duplicate && <Notice message={`${duplicate.name} is already on the wheel`} />}
        <Button
          label="Find this restaurant"
          icon={Search}
          variant="text"
          isDisabled={parseQueryName(name) === null}
          onPress={onSearch}
          style={styles.searchButton}
        />
      </View>
      <FormField
        control={control}
        name="category"
        label="Category (optional)"
        placeholder="Type or pick"
        accessory={
          <IconButton
            icon={ChevronDown}
            label="Pick a category"
            size="medium"
            onPress={onPickCategory}
          />
        }
        {...getReturnKeyProps('address')}
      />
      <FormField
        control={control}
        name="address"
        label="Address (optional)"
        placeholder="For directions"
        autoCapitalize="words"
        {...getReturnKeyProps('notes')}
      />
    </>
  );
}

export function NotesField({ control }: { control: Control<CustomEntryInput> }): ReactElement {
  const notes = useWatch({ control, name: 'notes' });
  return (
    <View>
      <FormField control={control} name="notes" label="Notes (optional)" multiline />
      <AppText variant="caption" color="mutedText" style={styles.counter}>
        {`${countGraphemes(notes)} / ${MAX_FIELD_LENGTHS.notes}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  searchButton: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -SPACING.sm },
  counter: { alignSelf: 'flex-end' },
});
