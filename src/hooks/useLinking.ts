import { useServices } from '../services/ServicesContext';
import { showToast } from '../services/toast';

interface LinkingActions {
  openUrl: (url: string, failureMessage: string) => void;
  shareText: (text: string) => void;
}

/** Hands content to another app, and shows a toast when that fails. */
export function useLinking(): LinkingActions {
  const { linking } = useServices();
  return {
    openUrl(url, failureMessage) {
      linking.openUrl(url).catch(() => showToast(failureMessage));
    },
    shareText(text) {
      linking.shareText(text).catch(() => showToast("Couldn't open the share sheet"));
    },
  };
}
