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

export function shiftRanges(ranges: readonly MinuteRange[], minuteCount: number): MinuteRange[] {
  return ranges.map(range => ({
    startMinute: range.startMinute + minuteCount,
    endMinute: range.endMinute + minuteCount,
  }));
}

/** Returns the parts of `ranges` that lie inside `bounds`. */
export function clipRanges(ranges: readonly MinuteRange[], bounds: MinuteRange): MinuteRange[] {
  return ranges
    .filter(range => range.endMinute > bounds.startMinute && range.startMinute < bounds.endMinute)
    .map(range => ({
      startMinute: Math.max(range.startMinute, bounds.startMinute),
      endMinute: Math.min(range.endMinute, bounds.endMinute),
    }));
}

/** Returns the parts of `ranges` in the `minuteCount` minutes from `origin`, relative to it. */
export function sliceRanges(
  ranges: readonly MinuteRange[],
  origin: number,
  minuteCount: number,
): MinuteRange[] {
  return clipRanges(shiftRanges(ranges, -origin), { startMinute: 0, endMinute: minuteCount });
}

export function intersectRanges(first: MinuteRange[], second: MinuteRange[]): MinuteRange[] {
  return first.flatMap(range => clipRanges(second, range));
}

/** Returns the parts of `ranges` that lie outside all of `removedRanges`. */
export function subtractRanges(ranges: MinuteRange[], removedRanges: MinuteRange[]): MinuteRange[] {
  return ranges.flatMap(range => {
    const gaps: MinuteRange[] = [];
    let { startMinute } = range;
    for (const removedRange of mergeRanges(clipRanges(removedRanges, range))) {
      gaps.push({ startMinute, endMinute: removedRange.startMinute });
      startMinute = removedRange.endMinute;
    }
    return mergeRanges([...gaps, { startMinute, endMinute: range.endMinute }]);
  });
}
