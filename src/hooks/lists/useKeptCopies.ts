import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { useAppDispatch } from '../../store/hooks';
import { readKeptCopyKeys } from '../../store/persistence';
import { restoreKeptCopy } from '../../store/thunks/backups';
import { useFileSaving } from '../useFileSaving';
import { useWriteControls } from '../useWriteControls';

interface KeptCopies {
  storageKeys: string[];
  /** Adds what can be read to the lists, and deletes the copy once all of it is stored there. */
  retryCopy: (storageKey: string) => void;
  saveCopy: (storageKey: string) => void;
}

function showStorageFailure(): void {
  showToast("Your phone's storage didn't respond");
}

export function useKeptCopies(): KeptCopies {
  const { storage } = useServices();
  const dispatch = useAppDispatch();
  const { flushUserData } = useWriteControls();
  const saveFile = useFileSaving();
  const [storageKeys, setStorageKeys] = useState<string[]>([]);

  useEffect(() => {
    readKeptCopyKeys(storage).then(setStorageKeys, showStorageFailure);
  }, [storage]);

  async function readCopy(storageKey: string): Promise<string> {
    return (await storage.getItem(storageKey)) ?? '';
  }

  async function restoreCopy(storageKey: string): Promise<void> {
    const { isRestored, message } = dispatch(restoreKeptCopy(await readCopy(storageKey)));
    showToast(message);
    if (isRestored && (await flushUserData())) {
      await storage.removeItem(storageKey);
      setStorageKeys(await readKeptCopyKeys(storage));
    }
  }

  return {
    storageKeys,
    retryCopy: storageKey => restoreCopy(storageKey).catch(showStorageFailure),
    saveCopy: storageKey =>
      readCopy(storageKey).then(
        text => saveFile('Noshwheel old lists.txt', text),
        showStorageFailure,
      ),
  };
}
