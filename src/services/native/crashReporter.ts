import { captureException } from '@sentry/react-native';

import type { CrashReporter } from '../Services';

export const crashReporter: CrashReporter = {
  captureError(error) {
    captureException(error);
  },
};
