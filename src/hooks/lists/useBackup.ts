import type { FileFailure } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { useAppStore } from '../../store/hooks';
import { selectLists } from '../../store/slices/listsSlice';
import { restoreBackup } from '../../store/thunks/backups';
import { formatBackupFileName, serializeBackup } from '../../utils/backup/backupFile';
import { MAX_IMPORT_BYTE_COUNT } from '../../utils/listImport/importedPlace';
import { useFileSaving } from '../useFileSaving';

const FILE_FAILURE_MESSAGES: Record<FileFailure, string> = {
  tooLarge: "That file is over 5 MB, so it isn't a Noshwheel backup",
  binary: "That file isn't text, so it isn't a Noshwheel backup",
  unreadable: "That file couldn't be read",
};

interface BackupActions {
  saveBackupFile: () => Promise<void>;
  restoreBackupFile: () => Promise<void>;
}

export function useBackup(): BackupActions {
  const { files } = useServices();
  const { dispatch, getState } = useAppStore();
  const saveFile = useFileSaving();

  return {
    saveBackupFile: () =>
      saveFile(formatBackupFileName(Date.now()), serializeBackup(selectLists(getState()))),

    async restoreBackupFile() {
      const file = await files.pickTextFile(MAX_IMPORT_BYTE_COUNT);
      if (file.status === 'success') {
        showToast(dispatch(restoreBackup(file.text)).message);
      } else if (file.status !== 'canceled') {
        showToast(FILE_FAILURE_MESSAGES[file.status]);
      }
    },
  };
}
