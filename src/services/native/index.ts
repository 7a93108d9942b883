import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../Services';
import { announceMessage } from './announceMessage';
import { getApiBaseUrl } from './apiBaseUrl';
import { clipboardService } from './clipboard';
import { crashReporter } from './crashReporter';
import { fileService } from './files';
import { createHapticsService } from './haptics';
import { linkingService } from './linking';
import { createLocationService } from './location';
import { createNetworkService } from './network';
import { Photo } from './Photo';
import { isMapAvailable, PinMap } from './PinMap';
import { getRandomBytes } from './randomBytes';
import { Skeleton } from './Skeleton';
import { createSoundService } from './sound';
import { WebPage } from './WebPage';
import { version } from '../../../app.json';

/** Installed apps keep their lists under this name, so it must never change. */
const DATABASE_NAME = 'noshwheel';

export function createNativeServices(): Services {
  return {
    apiBaseUrl: getApiBaseUrl(),
    appVersion: version,
    storage: createAsyncStorage(DATABASE_NAME),
    location: createLocationService(),
    network: createNetworkService(),
    haptics: createHapticsService(),
    sound: createSoundService(),
    linking: linkingService,
    files: fileService,
    clipboard: clipboardService,
    crashReporter,
    announceMessage,
    getRandomBytes,
    components: { PinMap: isMapAvailable() ? PinMap : null, WebPage, Skeleton, Photo },
  };
}
