import { init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { Config } from 'react-native-config';

import { sanitizeCrashEvent } from './sanitizeCrashEvent';
import { version } from '../../../app.json';

init({
  // Nothing is sent without a DSN.
  dsn: Config.SENTRY_DSN,
  release: `noshwheel-${Platform.OS}@${version}`,
  // Native events and sessions carry an installation id, bypass `beforeSend` and are queued on disk.
  enableNative: false,
  enableNativeNagger: false,
  enableAutoSessionTracking: false,
  // Breadcrumbs record request URLs, which contain coordinates and zip codes.
  maxBreadcrumbs: 0,
  sendClientReports: false,
  sendDefaultPii: false,
  beforeSend: sanitizeCrashEvent,
});
