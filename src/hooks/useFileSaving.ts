import { useServices } from '../services/ServicesContext';
import { showToast } from '../services/toast';

/** Returns a function that saves a file through the system's dialog, and shows the outcome. */
export function useFileSaving(): (fileName: string, text: string) => Promise<void> {
  const { files } = useServices();
  return async (fileName, text) => {
    const outcome = await files.saveTextFile(fileName, text);
    if (outcome !== 'canceled') {
      showToast(outcome === 'saved' ? 'File saved' : "Couldn't save the file");
    }
  };
}
