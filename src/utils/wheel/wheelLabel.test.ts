import fc from 'fast-check';

import { createWheelLabel } from './wheelLabel';
import { createTestSearchResult } from '../../../__tests__/support/fixtures';
import { arbitraryText, checkProperty } from '../../../__tests__/support/properties';
import { createFoundSnapshot } from '../restaurant/restaurantSnapshot';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

it.each([
  ['🌮 Tacos', '🌮 Tacos'],
  ['The Original Pancake House', 'The Original Panc…'],
  ['a'.repeat(17) + FAMILY_EMOJI, 'a'.repeat(17) + FAMILY_EMOJI],
  [`${'a'.repeat(17)}${FAMILY_EMOJI}b`, `${'a'.repeat(17)}…`],
  [`${'a'.repeat(16)}${FAMILY_EMOJI}bc`, `${'a'.repeat(16)}${FAMILY_EMOJI}…`],
])('labels "%s" as "%s"', (name, expectedText) => {
  expect(createWheelLabel(name, 8).text).toBe(expectedText);
});

it.each([
  ['مطعم الشام', true],
  ['Cafe שלום', true],
  ['全聚德', false],
])('reports isRightToLeft for "%s" as %s', (name, expected) => {
  expect(createWheelLabel(name, 8).isRightToLeft).toBe(expected);
});

it.each(['The Original Pancake House', 'مطعم الشام للمأكولات العربية', 'Русский ресторан Самовар'])(
  'keeps the label of "%s" legible',
  name => {
    expect(createWheelLabel(name, 8).fontSize).toBeGreaterThan(8);
  },
);

it('gives any name a well-formed label of 1 to 18 graphemes', () => {
  checkProperty(arbitraryText, fc.integer({ min: 2, max: 30 }), (providerName, segmentCount) => {
    const { name } = createFoundSnapshot(createTestSearchResult({ name: providerName }), null);

    const { text } = createWheelLabel(name, segmentCount);

    const graphemeCount = [...new Intl.Segmenter().segment(text)].length;
    expect(text.isWellFormed()).toBe(true);
    expect(graphemeCount).toBeGreaterThanOrEqual(1);
    expect(graphemeCount).toBeLessThanOrEqual(18);
  });
});
