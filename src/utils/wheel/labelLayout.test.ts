import { createLabelLayout } from './labelLayout';

it.each([
  [1, true],
  [8, true],
  [9, false],
])('lays out %i labels with isUpright %s', (segmentCount, expected) => {
  expect(createLabelLayout(segmentCount, 358).isUpright).toBe(expected);
});

it.each([2, 8])('keeps %i labels at 12 pt or more on a wheel of 208 pt', segmentCount => {
  expect(createLabelLayout(segmentCount, 208).fontSize).toBeGreaterThanOrEqual(12);
});

it('uses larger text for fewer segments', () => {
  expect(createLabelLayout(4, 358).fontSize).toBeGreaterThan(createLabelLayout(8, 358).fontSize);
});
