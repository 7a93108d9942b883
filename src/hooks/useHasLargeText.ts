import { useWindowDimensions } from 'react-native';

const MIN_UNSCALED_WIDTH = 280;

/** Whether the system's text size is so large for the window that text needs a row's full width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
