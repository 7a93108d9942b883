import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { SPACING } from '../../theme';
import { MAX_NOTES_LENGTH } from '../../utils/lists/formSchemas';
import type { CustomEntryInput, WheelEntry } from '../../utils/lists/wheelEntry';
import { findByName } from '../../utils/text/nameMatching';
import { AppText } from '../UI/AppText';
import { FormField } from '../UI/FormField';
import { IconButton } from '../UI/IconButton';
import { Notice } from '../UI/Notice';
import type { TextFieldProps } from '../UI/TextField';

interface EntryFieldsProps {
  form: UseFormReturn<CustomEntryInput>;
  /** The entries whose names count as duplicates. */
  otherEntries: WheelEntry[];
  shouldFocusName: boolean;
  onPickCategory: () => void;
}

export function EntryFields({
  form: { control, setFocus },
  otherEntries,
  shouldFocusName,
  onPickCategory,
}: EntryFieldsProps): ReactElement {
  const [name, notes] = useWatch({ control, name: ['name', 'notes'] });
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
          autoFocus={shouldFocusName}
          autoCapitalize="words"
          {...getReturnKeyProps('category')}
        />
        {duplicate && <Notice message={`${duplicate.name} is already on the wheel`} />}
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
      <View>
        <FormField control={control} name="notes" label="Notes (optional)" multiline />
        <AppText variant="caption" color="mutedText" style={styles.counter}>
          {`${countGraphemes(notes)} / ${MAX_NOTES_LENGTH}`}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  counter: { alignSelf: 'flex-end' },
});
