import { useIsFocused } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NameColumnSheet } from '../components/ListImport/NameColumnSheet';
import { DiscardDialog } from '../components/Popups/DiscardDialog';
import { AppText } from '../components/UI/AppText';
import { Button } from '../components/UI/Button';
import { ButtonRow } from '../components/UI/ButtonRow';
import { FormLayout } from '../components/UI/FormLayout';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { TextField } from '../components/UI/TextField';
import { useListInput } from '../hooks/listImport/useListInput';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import type { RouteProps } from '../navigation/routes';
import { showToast } from '../services/toast';
import { useAppDispatch } from '../store/hooks';
import { restoreBackup } from '../store/thunks/backups';
import { SPACING } from '../theme';
import { isBackupText } from '../utils/backup/backupFile';
import { formatPlaceCount } from '../utils/text/countText';

/** Of the window's height. The whole field then fits above the keyboard. */
const FIELD_HEIGHT_SHARE = 0.32;

function getSubmitLabel(text: string, placeCount: number): string {
  if (isBackupText(text)) {
    return 'Restore this backup';
  }
  return placeCount > 0 ? `Review ${formatPlaceCount(placeCount)}` : 'Review';
}

export function PasteEntriesScreen({ navigation }: RouteProps<'PasteEntries'>): ReactElement {
  const dispatch = useAppDispatch();
  const input = useListInput(handleBackup);
  const hasText = input.text.trim() !== '';
  // Behind Review, this screen closes only after its places are added.
  const { discardPrompt, allowLeaving } = useDiscardConfirmation(useIsFocused() && hasText);
  const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_SHARE;

  function handleBackup(backupText: string): string | undefined {
    const { isRestored, message } = dispatch(restoreBackup(backupText));
    if (!isRestored) {
      return message;
    }
    showToast(message);
    if (!hasText || backupText === input.text) {
      allowLeaving();
      navigation.popTo('EntryList');
    }
    return undefined;
  }

  const overlay = discardPrompt ? (
    <DiscardDialog {...discardPrompt} />
  ) : (
    input.nameColumnPrompt && <NameColumnSheet {...input.nameColumnPrompt} />
  );

  return (
    <Screen overlay={overlay}>
      <ScreenHeader title="Add several" />
      <FormLayout
        submitButton={
          <Button
            label={getSubmitLabel(input.text, input.placeCount)}
            isLarge
            isDisabled={!hasText}
            onPress={input.submitText}
          />
        }
      >
        <View style={styles.content}>
          <AppText color="mutedText">Paste a message, a note or a shared list.</AppText>
          <TextField
            label="Places"
            isLabelHidden
            placeholder="Or type names, one on each line"
            value={input.text}
            onChangeText={input.changeText}
            errorMessage={input.errorMessage}
            autoCapitalize="words"
            autoCorrect={false}
            multiline
            inputStyle={{ minHeight: fieldHeight, maxHeight: fieldHeight }}
          />
          <ButtonRow>
            <Button
              label="Paste"
              icon={ClipboardPaste}
              variant="outline"
              onPress={input.pasteText}
            />
            <Button
              label="Choose a file"
              icon={FileUp}
              variant="outline"
              onPress={input.pickFile}
            />
          </ButtonRow>
          <AppText variant="caption" color="mutedText">
            Files: Google Maps saved lists, spreadsheets (CSV), map bookmarks (KML, GPX) and
            Noshwheel backups.
          </AppText>
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
