import { type RandomByteSource, selectRandomIndex, selectRandomSignedFraction } from './random';
import { getSegmentAngle, normalizeAngle } from './wheelGeometry';

const MIN_TURN_COUNT = 4;
const MAX_TURN_COUNT = 7;
/** Keeps the pointer visibly clear of the segment's boundaries, which are at 0.5. */
const MAX_OFFSET_FRACTION = 0.35;

interface SpinPlan<Entry> {
  selectedEntry: Entry;
  selectedIndex: number;
  finalAngle: number;
}

export function createSpinPlan<Entry>(
  entries: Entry[],
  startAngle: number,
  getRandomBytes: RandomByteSource,
): SpinPlan<Entry> {
  const selectedIndex = selectRandomIndex(entries.length, getRandomBytes);
  const offsetFraction = selectRandomSignedFraction(getRandomBytes) * MAX_OFFSET_FRACTION;
  const turnCount =
    MIN_TURN_COUNT + selectRandomIndex(MAX_TURN_COUNT - MIN_TURN_COUNT + 1, getRandomBytes);

  const restingAngle = -(selectedIndex + offsetFraction) * getSegmentAngle(entries.length);
  const finalAngle = startAngle + turnCount * 360 + normalizeAngle(restingAngle - startAngle);
  return { selectedEntry: entries[selectedIndex] as Entry, selectedIndex, finalAngle };
}
