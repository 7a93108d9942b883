import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../Services';

/** Ticks at shorter intervals merge into one continuous vibration. */
const MIN_TICK_INTERVAL_MS = 60;

export function createHapticsService(): HapticsService {
  let lastTickTimeMs = -Infinity;

  return {
    triggerTick() {
      const nowMs = Date.now();
      if (nowMs - lastTickTimeMs >= MIN_TICK_INTERVAL_MS) {
        lastTickTimeMs = nowMs;
        trigger('selection');
      }
    },
    triggerSuccess() {
      trigger('notificationSuccess');
    },
  };
}
