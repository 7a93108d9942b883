import { mergePages, removeClosedResults } from './searchResponse';
import {
  createTestInterval,
  createTestSearchResult,
  START_TIME,
} from '../../../__tests__/support/fixtures';

function createPage(distancesByName) {
  const results = Object.entries(distancesByName).map(([name, distanceMeters]) =>
    createTestSearchResult({ name, distanceMeters }),
  );
  return { results, hasMore: true };
}

it('sorts results across pages by distance', () => {
  const { results } = mergePages([createPage({ A: 100, C: 900 }), createPage({ B: 300 })]);

  expect(results.map(result => result.name)).toEqual(['A', 'B', 'C']);
});

it('lists a result that is on two pages once', () => {
  const { results } = mergePages([createPage({ A: 100, B: 200 }), createPage({ B: 200, C: 300 })]);

  expect(results.map(result => result.name)).toEqual(['A', 'B', 'C']);
});

it.each([
  ['that the provider marks closed', { isClosed: true }],
  ['whose hours have ended', { openIntervals: [createTestInterval('08T11:00', '08T21:00')] }],
])('removes a result %s', (_name, overrides) => {
  expect(removeClosedResults([createTestSearchResult(overrides)], START_TIME)).toEqual([]);
});
