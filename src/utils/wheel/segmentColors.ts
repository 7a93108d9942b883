import { SEGMENT_COLORS, type SegmentColors } from '../../theme';

export function getSegmentColors(index: number, segmentCount: number): SegmentColors {
  const [firstColors, , thirdColors] = SEGMENT_COLORS;
  const colors = SEGMENT_COLORS[index % SEGMENT_COLORS.length] ?? firstColors;
  const isAdjacentToFirst = index > 0 && index === segmentCount - 1;
  return isAdjacentToFirst && colors === firstColors ? thirdColors : colors;
}
