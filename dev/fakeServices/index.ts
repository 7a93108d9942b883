import { textEncode } from '@borewit/text-codec';

import { FakePhoto, FakeSkeleton, FakeWebPage } from './fakeComponents';
import type { FakeDevice } from './FakeDevice';
import { FakePinMap } from './FakePinMap';
import { version } from '../../app.json';
import type { FileService, KeyValueStorage, Services } from '../../src/services/Services';
import { decodeTextFile } from '../../src/services/textFile';

function createFakeStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}

function createFakeFiles(device: FakeDevice): FileService {
  return {
    async pickTextFile(maxByteCount) {
      if (device.fileToPick === null) {
        return { status: 'canceled' };
      }
      const { name, content } = device.fileToPick;
      const bytes = typeof content === 'string' ? textEncode(content) : content;
      return bytes ? decodeTextFile(name, bytes, maxByteCount) : { status: 'unreadable', name };
    },
    async saveTextFile(name, text) {
      if (device.saveOutcome === 'saved') {
        device.savedFiles.push({ name, text });
      }
      return device.saveOutcome;
    },
  };
}

export function createFakeServices(device: FakeDevice, apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    appVersion: version,
    storage: createFakeStorage(device.storedItems),
    location: {
      checkPermission: async () => device.permission,
      requestPermission: async () => device.requestPermission(),
      getCurrentPosition: async () => ({ timestamp: Date.now(), ...device.position }),
      async openPermissionSettings() {
        device.openedSettings.push('permission');
      },
      async openLocationSettings() {
        device.openedSettings.push('location');
      },
    },
    network: {
      isOffline: () => device.isOffline,
      subscribe: listener => device.subscribeToNetwork(listener),
    },
    haptics: {
      triggerTick: () => device.hapticEvents.push('tick'),
      triggerSuccess: () => device.hapticEvents.push('success'),
    },
    sound: {
      playSpinSound() {
        device.soundPlayCount += 1;
        return () => {};
      },
    },
    linking: {
      async openUrl(url) {
        if (!device.canOpenUrls) {
          throw new Error(`Unable to open URL: ${url}`);
        }
        device.openedUrls.push(url);
      },
      async shareText(text) {
        device.sharedTexts.push(text);
      },
    },
    files: createFakeFiles(device),
    clipboard: { readText: async () => device.clipboardText },
    crashReporter: { captureError: error => device.capturedErrors.push(error) },
    announceMessage: message => device.announcements.push(message),
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    components: {
      PinMap: device.hasMap ? FakePinMap : null,
      WebPage: FakeWebPage,
      Skeleton: FakeSkeleton,
      Photo: FakePhoto,
    },
  };
}
