import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Dialog } from './Dialog';
import type { EntryList } from '../../utils/lists/entryList';
import { listNameFormSchema } from '../../utils/lists/formSchemas';
import { findByName } from '../../utils/text/nameMatching';
import { FormField } from '../UI/FormField';

interface ListNameDialogProps {
  title: string;
  initialName: string;
  otherLists: EntryList[];
  onSave: (name: string) => void;
  onCancel: () => void;
}

export function ListNameDialog({
  title,
  initialName,
  otherLists,
  onSave,
  onCancel,
}: ListNameDialogProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(listNameFormSchema),
    defaultValues: { name: initialName },
  });

  const submitForm = handleSubmit(({ name }) => {
    if (findByName(otherLists, name)) {
      setError('name', { message: 'You already have a list with that name' });
    } else {
      onSave(name);
    }
  });

  return (
    <Dialog
      title={title}
      confirmAction={{ label: 'Save', onPress: submitForm }}
      onCancel={onCancel}
    >
      <FormField
        control={control}
        name="name"
        label="List name"
        placeholder="Friday lunch"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
