import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`. Without `queue`, iOS cuts off the current speech. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
