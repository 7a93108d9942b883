/** `endMinute` is exclusive. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** Sorts `ranges`, joins those that overlap or touch, and drops empty ones. */
export function mergeRanges(ranges: readonly MinuteRange[]): MinuteRange[] {
  const sortedRanges = ranges
    .filter(range => range.startMinute < range.endMinute)
    .sort((first, second) => first.startMinute - second.startMinute);

  const mergedRanges: MinuteRange[] = [];
  for (const { startMinute, endMinute } of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && startMinute <= previousRange.endMinute) {
      previousRange.endMinute = Math.max(previousRange.endMinute, endMinute);
    } else {
      mergedRanges.push({ startMinute, endMinute });
    }
  }
  return mergedRanges;
}

/** Returns the parts of `ranges` in the `minuteCount` minutes from `origin`, relative to it. */
export function sliceRanges(
  ranges: readonly MinuteRange[],
  origin: number,
  minuteCount: number,
): MinuteRange[] {
  return ranges
    .filter(range => range.endMinute > origin && range.startMinute < origin + minuteCount)
    .map(range => ({
      startMinute: Math.max(range.startMinute - origin, 0),
      endMinute: Math.min(range.endMinute - origin, minuteCount),
    }));
}
