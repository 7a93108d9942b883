import type { PreviewOptions } from './previewOptions';
import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakeServices';
import { browserFiles } from './browserFiles';
import { FakeDevice } from '../fakeServices/FakeDevice';

/** The fake services, with the browser's storage, network state, tabs, files and clipboard. */
export function createPreviewServices(options: PreviewOptions): Services {
  const device = new FakeDevice();
  device.permission = options.permission;
  device.hasMap = options.map !== 'none';
  device.position = options.position ?? device.position;

  window.addEventListener('online', () => device.setOffline(false));
  window.addEventListener('offline', () => device.setOffline(true));

  return {
    ...createFakeServices(device, options.apiUrl),
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
      getAllKeys: async () => Object.keys(localStorage),
    },
    files: browserFiles,
    clipboard: { readText: () => navigator.clipboard.readText().catch(() => '') },
    linking: {
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
      shareText: text => navigator.clipboard.writeText(text),
    },
  };
}
