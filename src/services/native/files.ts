import { textEncode } from '@borewit/text-codec';
import { CachesDirectoryPath, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { FilePickResult, FileSaveOutcome, FileService } from '../Services';
import { decodeTextFile } from '../textFile';

/** Also true for a second request while the dialog of the first is opening. */
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
  );
}

/** A failure is ignored, since the system also empties its temporary directories. */
function deleteTemporaryFile(path: string): Promise<void> {
  return unlink(path).catch(() => {});
}

async function readDocument(
  { uri, name, size }: DocumentPickerResponse,
  maxByteCount: number,
): Promise<FilePickResult> {
  const fileName = name ?? '';
  // iOS returns the URL of a temporary copy, and Android the content: URI of the user's own file.
  const isTemporaryCopy = Platform.OS === 'ios';
  const path = isTemporaryCopy ? decodeURIComponent(uri) : uri;

  try {
    if (size !== null && size > maxByteCount) {
      return { status: 'tooLarge', name: fileName };
    }
    // The library's `ascii` is Latin-1: one character for each byte.
    const bytes = textEncode(await readFile(path, 'ascii'), 'latin1');
    return decodeTextFile(fileName, bytes, maxByteCount);
  } catch {
    return { status: 'unreadable', name: fileName };
  } finally {
    if (isTemporaryCopy) {
      await deleteTemporaryFile(path);
    }
  }
}

async function pickTextFile(maxByteCount: number): Promise<FilePickResult> {
  try {
    // No type filter: the system has no reliable type for KML, GPX or a downloaded CSV.
    const [document] = await pick({ mode: 'import' });
    return await readDocument(document, maxByteCount);
  } catch (error) {
    return isCancellation(error) ? { status: 'canceled' } : { status: 'unreadable', name: '' };
  }
}

async function saveTextFile(name: string, text: string): Promise<FileSaveOutcome> {
  // iOS takes the saved file's name from this path.
  const path = `${CachesDirectoryPath}/${name}`;
  try {
    await writeFile(path, text, 'utf8');
    const [{ error }] = await saveDocuments({
      sourceUris: [`file://${encodeURI(CachesDirectoryPath)}/${encodeURIComponent(name)}`],
      fileName: name,
      // Android appends the extension of any other type to a name that does not match it.
      mimeType: 'application/octet-stream',
      copy: true,
    });
    return error ? 'failed' : 'saved';
  } catch (error) {
    return isCancellation(error) ? 'canceled' : 'failed';
  } finally {
    await deleteTemporaryFile(path);
  }
}

export const fileService: FileService = { pickTextFile, saveTextFile };
