import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Between the ends of two taps: Android's 300 ms double-tap timeout, plus the second touch. */
const DOUBLE_TAP_INTERVAL_MS = 350;
/** In points; less than the distance between the centers of two adjacent controls. */
const DOUBLE_TAP_DISTANCE = 32;

interface Point {
  x: number;
  y: number;
}

interface Tap extends Point {
  /** Identifies the control and the meaning that it had. */
  targetKey: string;
  /** The touch's own time, which a busy JavaScript thread does not delay. Null for a gesture. */
  eventTimeMs: number | null;
  epochTimeMs: number;
}

let lastTap: Tap = { targetKey: '', eventTimeMs: null, epochTimeMs: -Infinity, x: 0, y: 0 };

function repeatsLastTap({ x, y }: Point, elapsedMs: number): boolean {
  return (
    Math.abs(elapsedMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_DISTANCE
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
    const elapsedMs =
      lastTap.eventTimeMs === null
        ? Date.now() - lastTap.epochTimeMs
        : event.timeStamp - lastTap.eventTimeMs;
    if (targetKey !== lastTap.targetKey && repeatsLastTap({ x, y }, elapsedMs)) {
      return false;
    }
    lastTap = { targetKey, eventTimeMs: event.timeStamp, epochTimeMs: Date.now(), x, y };
    return true;
  };
}

/** The same guard for a tap gesture, whose event has no time. `point` is in window coordinates. */
export function acceptGestureTap(point: Point): boolean {
  if (repeatsLastTap(point, Date.now() - lastTap.epochTimeMs)) {
    return false;
  }
  lastTap = { targetKey: 'gesture', eventTimeMs: null, epochTimeMs: Date.now(), ...point };
  return true;
}
