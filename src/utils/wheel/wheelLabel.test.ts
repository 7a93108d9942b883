import fc from 'fast-check';

import { createLabelLayout } from './labelLayout';
import { createWheelLabel } from './wheelLabel';
import { createTestSearchResult } from '../../../__tests__/support/fixtures';
import { arbitraryText, checkProperty } from '../../../__tests__/support/properties';
import { createFoundSnapshot } from '../restaurant/restaurantSnapshot';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const WIDE_LAYOUT = { isUpright: false, fontSize: 12, width: 1_000 };

function getLines(name, { segmentCount = 6, diameter = 358, hasMark = false } = {}) {
  return createWheelLabel(name, hasMark, createLabelLayout(segmentCount, diameter)).lines;
}

it.each([
  ['🌮 Tacos', '🌮 Tacos'],
  ['The Original Pancake House', 'The Original Panc…'],
  ['Asaro Bakeries & Cafe', 'Asaro Bakeries…'],
  ['Boston Burger Company', 'Boston Burger…'],
  ['Red Blossom Tea Company', 'Red Blossom Tea…'],
  ['a'.repeat(17) + FAMILY_EMOJI, 'a'.repeat(17) + FAMILY_EMOJI],
  [`${'a'.repeat(17)}${FAMILY_EMOJI}b`, `${'a'.repeat(17)}…`],
  [`${'a'.repeat(16)}${FAMILY_EMOJI}bc`, `${'a'.repeat(16)}${FAMILY_EMOJI}…`],
])('labels "%s" as "%s" where there is room', (name, expectedText) => {
  expect(createWheelLabel(name, false, WIDE_LAYOUT).lines).toEqual([expectedText]);
});

it.each([
  ['Starbucks', ['Starbucks']],
  ['Taco Town', ['Taco', 'Town']],
  ['South Street Diner', ['South', 'Street', 'Diner']],
  ['Chick-fil-A', ['Chick-', 'fil-A']],
  ['北京烤鸭', ['北京', '烤鸭']],
])('wraps the upright label "%s" as %j', (name, expectedLines) => {
  expect(getLines(name)).toEqual(expectedLines);
});

it('keeps a radial label on one line', () => {
  expect(getLines('South Street Diner', { segmentCount: 9 })).toEqual(['South Street Diner']);
});

it('shortens a word that is wider than its segment', () => {
  expect(getLines('Mediterranean', { segmentCount: 8, diameter: 280 })).toEqual(['Mediterra…']);
});

it('shortens a radial label to make room for a mark', () => {
  const [markedLine] = getLines('Mediterranean Grill', { segmentCount: 30, hasMark: true });
  const [line] = getLines('Mediterranean Grill', { segmentCount: 30 });

  expect(markedLine.length).toBeLessThan(line.length);
});

it.each([
  ['مطعم الشام', true],
  ['Cafe שלום', true],
  ['全聚德', false],
])('reports isRightToLeft for "%s" as %s', (name, expected) => {
  expect(createWheelLabel(name, false, WIDE_LAYOUT).isRightToLeft).toBe(expected);
});

describe('the label of any name', () => {
  function expectOfEveryLabel(assertText) {
    checkProperty(arbitraryText, fc.integer({ min: 1, max: 30 }), (providerName, segmentCount) => {
      const { name } = createFoundSnapshot(
        createTestSearchResult({ providerId: 'r1', name: providerName }),
        null,
      );
      assertText(getLines(name, { segmentCount }).join(''));
    });
  }

  it('is well-formed', () => {
    expectOfEveryLabel(text => expect(text.isWellFormed()).toBe(true));
  });

  it('has 1 to 18 graphemes', () => {
    expectOfEveryLabel(text => {
      const graphemeCount = [...new Intl.Segmenter().segment(text)].length;
      expect(graphemeCount).toBeGreaterThanOrEqual(1);
      expect(graphemeCount).toBeLessThanOrEqual(18);
    });
  });
});
