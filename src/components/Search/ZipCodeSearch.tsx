import { zodResolver } from '@hookform/resolvers/zod';
import { zipCodeSchema } from '@noshwheel/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { SearchModeProps } from './SearchModeProps';
import { SearchResultList } from './SearchResultList';
import { INVALID_ZIP_CODE_MESSAGE } from './searchStatusContent';
import { useRestaurantSearch } from '../../hooks/search/useRestaurantSearch';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLastZipCode, submitZipCode } from '../../store/slices/searchSlice';
import { SPACING } from '../../theme';
import { zipCodeFormSchema } from '../../utils/lists/formSchemas';
import { IconButton } from '../UI/IconButton';
import { StatusMessage } from '../UI/StatusMessage';
import { TextField } from '../UI/TextField';

interface ZipCodeFormProps {
  initialZipCode: string;
  onSubmit: (zipCode: string) => void;
}

export function ZipCodeSearch({ filters, onEditFilters }: SearchModeProps): ReactElement {
  const dispatch = useAppDispatch();
  const zip = useAppSelector(selectLastZipCode);
  const search = useRestaurantSearch(zip === null ? null : { mode: 'zip', zip }, filters);

  function searchZipCode(zipCode: string): void {
    if (zipCode === zip) {
      search.refreshSearch();
    } else {
      dispatch(submitZipCode(zipCode));
    }
  }

  return (
    <>
      <View style={styles.form}>
        <ZipCodeForm initialZipCode={zip ?? ''} onSubmit={searchZipCode} />
      </View>
      <SearchResultList
        search={search}
        originLabel={zip ?? ''}
        placeholder={
          zip === null && (
            <StatusMessage
              icon={MapPin}
              title="Where do you want to eat?"
              description="Type a US zip code to see what's open around it."
            />
          )
        }
        onEditFilters={onEditFilters}
      />
    </>
  );
}

function ZipCodeForm({ initialZipCode, onSubmit }: ZipCodeFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(zipCodeFormSchema),
    defaultValues: { zipCode: initialZipCode },
  });
  const { field, fieldState } = useController({ control, name: 'zipCode' });

  const submitForm = handleSubmit(({ zipCode }) => {
    Keyboard.dismiss();
    onSubmit(zipCode);
  });

  // The iOS number pad has no return key, so a complete zip code submits itself.
  function handleChangeText(text: string): void {
    field.onChange(text);
    if (zipCodeSchema.safeParse(text).success) {
      submitForm();
    }
  }

  return (
    <TextField
      label="Zip code"
      isLabelHidden
      icon={MapPin}
      placeholder="5-digit zip code"
      value={field.value}
      onChangeText={handleChangeText}
      onSubmitEditing={() => submitForm()}
      errorMessage={fieldState.invalid ? INVALID_ZIP_CODE_MESSAGE : undefined}
      inputMode="numeric"
      autoComplete="postal-code"
      selectTextOnFocus
      accessory={<IconButton icon={Search} label="Search" size="medium" onPress={submitForm} />}
    />
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
