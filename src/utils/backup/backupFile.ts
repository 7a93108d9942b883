import dayjs from 'dayjs';
import { z } from 'zod';

import {
  type EntryList,
  entryListSchema,
  MAX_ENTRY_COUNT,
  MAX_LIST_COUNT,
} from '../lists/entryList';

const FORMAT_NAME = 'noshwheel-backup';

/** Holds the lists of storage version 2. A change to them needs a higher version and a migration. */
const BACKUP_VERSION = 1;

const FORMAT_FIELD_PATTERN = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

const envelopeSchema = z.object({ version: z.int(), lists: z.unknown().optional() });

const listsSchema = z
  .array(entryListSchema.refine(list => list.entries.length <= MAX_ENTRY_COUNT))
  .max(MAX_LIST_COUNT);

export type BackupFailure = 'empty' | 'otherFormat' | 'damaged' | 'newerVersion';

export function formatBackupFileName(now: number): string {
  return `Noshwheel backup ${dayjs(now).format('YYYY-MM-DD')}.json`;
}

export function serializeBackup(lists: EntryList[]): string {
  return JSON.stringify({ format: FORMAT_NAME, version: BACKUP_VERSION, lists });
}

/** Also true for a backup that is damaged or of a newer version. */
export function isBackupText(text: string): boolean {
  return FORMAT_FIELD_PATTERN.test(text);
}

export function parseBackup(text: string): EntryList[] | BackupFailure {
  if (!isBackupText(text)) {
    return text.trim() === '' ? 'empty' : 'otherFormat';
  }
  try {
    const { version, lists } = envelopeSchema.parse(JSON.parse(text.trim()));
    return version > BACKUP_VERSION ? 'newerVersion' : listsSchema.parse(lists);
  } catch {
    return 'damaged';
  }
}
