import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme';
import { useBottomPadding } from '../useBottomPadding';
import { useIsWindowShort } from '../useIsWindowShort';

/** Points for the rest of the Wheel screen: the header, a notice, the last pick and the buttons. */
const RESERVED_HEIGHTS = { regular: 384, short: 364 };
/** The screen scrolls when less than this is left. */
const MIN_DIAMETER = 208;

interface WheelSize {
  diameter: number;
  /** The height in which the wheel is centered. */
  areaHeight: number;
  /** Whether the rest of the screen is known to fit around the wheel. */
  fitsWindow: boolean;
}

/** Depends only on the window, so no notice or toast resizes or moves the wheel. */
export function useWheelSize(): WheelSize {
  const { width, height, fontScale } = useWindowDimensions();
  const insetHeight = useSafeAreaInsets().top + useBottomPadding();
  const reservedHeight = RESERVED_HEIGHTS[useIsWindowShort() ? 'short' : 'regular'];
  const availableHeight = height - insetHeight - reservedHeight;
  const areaHeight = Math.max(availableHeight, MIN_DIAMETER);
  return {
    diameter: Math.min(areaHeight, width - 2 * SPACING.lg),
    areaHeight,
    fitsWindow: fontScale <= 1 && availableHeight >= MIN_DIAMETER,
  };
}
