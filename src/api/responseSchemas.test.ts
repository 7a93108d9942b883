import {
  lenientMatchesResponseSchema,
  lenientSearchResponseSchema,
  lenientSourceInfoSchema,
} from './responseSchemas';
import storedVersion1 from '../../__tests__/fixtures/storedVersion1.json';
import { createTestSearchResult } from '../../__tests__/support/fixtures';

const VERSION_1_RESPONSE = storedVersion1.searchCache.searches[0].resultSet;

function parseResults(results) {
  return lenientSearchResponseSchema.parse({ ...VERSION_1_RESPONSE, results }).results;
}

it.each([
  ['categoryAliases', 'pizza'],
  ['kinds', 'meal'],
  ['features', 'takeout'],
])('drops an unknown value of %s', (fieldName, knownValue) => {
  const [record] = parseResults([createTestSearchResult({ [fieldName]: ['new', knownValue] })]);

  expect(record[fieldName]).toEqual([knownValue]);
});

it('drops only the invalid record of a page', () => {
  const validRecord = createTestSearchResult();

  expect(parseResults([createTestSearchResult({ latitude: null }), validRecord])).toEqual([
    validRecord,
  ]);
});

it('rejects a page whose results are not a list', () => {
  expect(() => parseResults('<html>')).toThrow();
});

it('reads the records of server version 1.0.0', () => {
  expect(parseResults(VERSION_1_RESPONSE.results)).toMatchObject(VERSION_1_RESPONSE.results);
});

it('drops an unknown name from supportedFilters', () => {
  const sourceInfo = {
    attributionText: '',
    attributionUrl: null,
    supportedFilters: ['new', 'priceLevels'],
  };

  expect(lenientSourceInfoSchema.parse(sourceInfo).supportedFilters).toEqual(['priceLevels']);
});

it('keeps the index of a match with an unknown status', () => {
  const matches = [
    { status: 'new', results: [] },
    { status: 'unmatched', results: [] },
  ];

  expect(lenientMatchesResponseSchema.parse({ matches }).matches).toMatchObject([
    { status: 'failed' },
    { status: 'unmatched' },
  ]);
});
