import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { entryFormSchema } from '../../utils/lists/formSchemas';
import type { CustomEntryInput } from '../../utils/lists/wheelEntry';
import { type DiscardConfirmation, useDiscardConfirmation } from '../useDiscardConfirmation';

export interface PlaceFormState extends DiscardConfirmation {
  form: UseFormReturn<CustomEntryInput>;
}

export function usePlaceForm(defaultValues: CustomEntryInput): PlaceFormState {
  const form = useForm<CustomEntryInput>({
    resolver: zodResolver(entryFormSchema),
    mode: 'onChange',
    defaultValues,
  });
  return { form, ...useDiscardConfirmation(form.formState.isDirty) };
}
