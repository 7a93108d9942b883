import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';

/** The padding that keeps the last element of a screen clear of the system's navigation area. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}
