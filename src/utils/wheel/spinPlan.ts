import { type RandomByteSource, selectRandomIndex, selectRandomSignedFraction } from './random';
import { getSegmentAngle, normalizeAngle } from './wheelGeometry';

const MIN_TURN_COUNT = 4;
const MAX_TURN_COUNT = 7;
/** Keeps the pointer visibly clear of the segment's boundaries, which are at 0.5. */
const MAX_OFFSET_FRACTION = 0.35;

interface SpinPlan<Item> {
  selectedItem: Item;
  selectedIndex: number;
  finalAngle: number;
}

export function createSpinPlan<Item>(
  items: Item[],
  startAngle: number,
  getRandomBytes: RandomByteSource,
): SpinPlan<Item> {
  const selectedIndex = selectRandomIndex(items.length, getRandomBytes);
  const offsetFraction = selectRandomSignedFraction(getRandomBytes) * MAX_OFFSET_FRACTION;
  const turnCount =
    MIN_TURN_COUNT + selectRandomIndex(MAX_TURN_COUNT - MIN_TURN_COUNT + 1, getRandomBytes);

  const restingAngle = -(selectedIndex + offsetFraction) * getSegmentAngle(items.length);
  const finalAngle = startAngle + turnCount * 360 + normalizeAngle(restingAngle - startAngle);
  return { selectedItem: items[selectedIndex] as Item, selectedIndex, finalAngle };
}
