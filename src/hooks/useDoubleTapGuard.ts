import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Between the ends of two taps: Android's 300 ms double-tap timeout, plus the second touch. */
const DOUBLE_TAP_INTERVAL_MS = 350;
/** In points; less than the distance between the centers of two adjacent controls. */
const DOUBLE_TAP_DISTANCE = 32;

interface Tap {
  /** Identifies the control and the meaning that it had. */
  targetKey: string;
  /** The time of the touch itself, which a busy JavaScript thread does not delay. */
  timeMs: number;
  x: number;
  y: number;
}

let lastAcceptedTap: Tap | null = null;

function isMisdirected(tap: Tap, previousTap: Tap): boolean {
  return (
    tap.targetKey !== previousTap.targetKey &&
    tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE
  );
}

/**
 * Returns a function that rejects the second tap of a double tap when the first one put another
 * control under the finger, or changed this control's `meaning`.
 */
export function useDoubleTapGuard(meaning: string): (event?: GestureResponderEvent) => boolean {
  const targetKey = `${useId()} ${meaning}`;

  return function acceptPress(event) {
    // A press from a keyboard or TalkBack has no coordinates.
    if (event?.nativeEvent.pageX === undefined) {
      return true;
    }
    const { pageX: x, pageY: y } = event.nativeEvent;
    const tap = { targetKey, timeMs: event.timeStamp, x, y };
    if (lastAcceptedTap && isMisdirected(tap, lastAcceptedTap)) {
      return false;
    }
    lastAcceptedTap = tap;
    return true;
  };
}
