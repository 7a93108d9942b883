import { AccessibilityInfo } from 'react-native';

/** Without `queue`, iOS cuts off the current speech. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
