import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { startReview } from '../../store/slices/listImportSlice';
import { isBackupText } from '../../utils/backup/backupFile';
import { MAX_IMPORT_BYTE_COUNT } from '../../utils/listImport/importedPlace';
import { IMPORT_FAILURE_MESSAGES } from '../../utils/listImport/importMessages';
import { type NameColumn, readList } from '../../utils/listImport/readList';
import type { ColumnOption } from '../../utils/listImport/readTable';
import { joinParts } from '../../utils/text/text';

/** A native text field is slow with more, so a longer clipboard is handled like a file. */
const MAX_PASTED_FIELD_LENGTH = 20_000;

export interface NameColumnPrompt {
  columns: ColumnOption[];
  onSelect: (nameColumn: NameColumn) => void;
  onClose: () => void;
}

interface ListInput {
  text: string;
  /** Of `text`, without the lines that name no place. */
  placeCount: number;
  errorMessage: string | undefined;
  /** The props of a `NameColumnSheet`, while one is due. */
  nameColumnPrompt: NameColumnPrompt | null;
  changeText: (text: string) => void;
  submitText: () => void;
  pasteText: () => Promise<void>;
  pickFile: () => Promise<void>;
}

/** The input of Add several. `onBackup` handles a backup's text, and returns an error message. */
export function useListInput(onBackup: (text: string) => string | undefined): ListInput {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { clipboard, files } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [nameColumnPrompt, setNameColumnPrompt] = useState<NameColumnPrompt | null>(null);

  const deferredText = useDeferredValue(text);
  const typedPlaces = useMemo(() => {
    const reading = readList(deferredText);
    return reading.status === 'success' ? reading.places : [];
  }, [deferredText]);

  function openSource(source: string, nameColumn?: NameColumn): void {
    Keyboard.dismiss();
    setNameColumnPrompt(null);
    if (isBackupText(source)) {
      setErrorMessage(onBackup(source));
      return;
    }
    if (source !== text && text.trim() !== '' && typedPlaces.length === 0) {
      setErrorMessage('Review or clear this text first.');
      return;
    }
    const reading = readList(source, nameColumn);
    setErrorMessage(
      reading.status === 'failure' ? IMPORT_FAILURE_MESSAGES[reading.failure] : undefined,
    );
    if (reading.status === 'needsNameColumn') {
      setNameColumnPrompt({
        columns: reading.columns,
        onSelect: column => openSource(source, column),
        onClose: () => setNameColumnPrompt(null),
      });
    } else if (reading.status === 'success') {
      // Adding closes this screen, so the typed places go along with those of a file.
      dispatch(startReview(source === text ? reading.places : [...typedPlaces, ...reading.places]));
      navigation.navigate('ImportReview');
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  async function pasteText(): Promise<void> {
    const pastedText = await clipboard.readText();
    if (pastedText.trim() === '') {
      setErrorMessage('There is nothing to paste. Copy a message or a list first.');
    } else if (pastedText.length > MAX_PASTED_FIELD_LENGTH) {
      openSource(pastedText);
    } else {
      changeText(joinParts([text.trimEnd(), pastedText], '\n'));
    }
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickTextFile(MAX_IMPORT_BYTE_COUNT);
    if (file.status === 'success') {
      openSource(file.text);
    } else if (file.status !== 'canceled') {
      setErrorMessage(IMPORT_FAILURE_MESSAGES[file.status]);
    }
  }

  return {
    text,
    placeCount: typedPlaces.filter(place => place.nonPlaceKind === null).length,
    errorMessage,
    nameColumnPrompt,
    changeText,
    submitText: () => openSource(text),
    pasteText,
    pickFile,
  };
}
