import fc from 'fast-check';

import { createSpinPlan } from './spinPlan';
import { getPointAtAngle, getSegmentIndexAtAngle } from './wheelGeometry';
import { checkProperty } from '../../../__tests__/support/properties';

const SEGMENT_COUNTS = Array.from({ length: 29 }, (_, index) => index + 2);
const arbitraryAngle = fc.double({ min: 0, max: 360, noNaN: true });
const arbitraryByte = fc.nat(255);

/** Calls `assertPlan` for every index, with arbitrary start angles, offsets and turn counts. */
function checkPlans(segmentCount, assertPlan) {
  const indexes = Array.from({ length: segmentCount }, (_, index) => index);
  checkProperty(
    arbitraryAngle,
    arbitraryByte,
    arbitraryByte,
    (startAngle, offsetByte, turnByte) => {
      for (const index of indexes) {
        const bytes = [index, offsetByte, turnByte];
        const plan = createSpinPlan(indexes, startAngle, () => Uint8Array.of(bytes.shift()));
        assertPlan({ ...plan, index, startAngle });
      }
    },
  );
}

it.each(SEGMENT_COUNTS)('stops with the selected one of %i segments under the pointer', count => {
  checkPlans(count, ({ index, selectedItem, finalAngle }) => {
    expect([selectedItem, getSegmentIndexAtAngle(finalAngle, count)]).toEqual([index, index]);
  });
});

it.each([2, 7, 30])('stops within 35%% of a segment from its center with %i segments', count => {
  checkPlans(count, ({ index, finalAngle }) => {
    const { x, y } = getPointAtAngle(index * (360 / count) + finalAngle, 1);
    const angleFromPointer = Math.abs((Math.atan2(x, -y) * 180) / Math.PI);
    expect(angleFromPointer).toBeLessThan(0.3501 * (360 / count));
  });
});

it('makes 4 to 7 full turns', () => {
  const turnCounts = new Set();

  checkPlans(5, ({ startAngle, finalAngle }) => {
    turnCounts.add(Math.floor((finalAngle - startAngle) / 360));
  });

  expect([...turnCounts].sort()).toEqual([4, 5, 6, 7]);
});
