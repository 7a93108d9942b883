import { type ReactElement, useState } from 'react';

import { PastedNameList } from '../components/Lists/PastedNameList';
import { DiscardDialog } from '../components/Popups/DiscardDialog';
import { Button } from '../components/UI/Button';
import { FormLayout } from '../components/UI/FormLayout';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { TextField } from '../components/UI/TextField';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import type { RouteProps } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../services/toast';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { addEntries, selectEntries } from '../store/slices/listsSlice';
import {
  classifyPastedNames,
  isAccepted,
  MAX_PASTE_LENGTH,
  parsePastedNames,
} from '../utils/listImport/pastedNames';
import { createCustomEntry } from '../utils/lists/wheelEntry';
import { formatCount, formatPlaceCount } from '../utils/text/countText';

export function PasteEntriesScreen({ navigation }: RouteProps<'PasteEntries'>): ReactElement {
  const { getRandomBytes } = useServices();
  const dispatch = useAppDispatch();
  const existingNames = useAppSelector(selectEntries).map(entry => entry.name);
  const [text, setText] = useState('');
  const { discardPrompt, allowLeaving } = useDiscardConfirmation(text.trim() !== '');

  const isTooLong = text.length > MAX_PASTE_LENGTH;
  const pastedNames = isTooLong ? [] : classifyPastedNames(parsePastedNames(text), existingNames);
  const acceptedNames = pastedNames.filter(isAccepted);
  const rejectedNames = pastedNames.filter(pastedName => !isAccepted(pastedName));
  const acceptedCountLabel = formatPlaceCount(acceptedNames.length);

  function addAcceptedNames(): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    const entries = acceptedNames.map(({ name }) =>
      createCustomEntry({ name, category: '', address: '', notes: '' }, getRandomBytes),
    );
    dispatch(addEntries(entries));
    const rejectedSuffix = rejectedNames.length > 0 ? `, ${rejectedNames.length} didn't fit` : '';
    showToast(`${acceptedCountLabel} added${rejectedSuffix}`);
    allowLeaving();
    navigation.popTo('EntryList');
  }

  return (
    <Screen overlay={discardPrompt && <DiscardDialog {...discardPrompt} />}>
      <ScreenHeader title="Add several" />
      <FormLayout
        submitButton={
          <Button
            label={acceptedNames.length > 0 ? `Add ${acceptedCountLabel}` : 'Add places'}
            isLarge
            isDisabled={acceptedNames.length === 0}
            onPress={addAcceptedNames}
          />
        }
      >
        <TextField
          label="Names, one on each line"
          placeholder="Type them, or paste a list from a message"
          value={text}
          onChangeText={setText}
          errorMessage={
            isTooLong ? `Paste ${formatCount(MAX_PASTE_LENGTH)} characters or fewer` : undefined
          }
          autoFocus
          autoCapitalize="words"
          multiline
        />
        <PastedNameList title="Didn't fit" pastedNames={rejectedNames} />
        <PastedNameList title="Will be added" pastedNames={acceptedNames} />
      </FormLayout>
    </Screen>
  );
}
