import fc from 'fast-check';

import { readList } from './readList';
import { readNames } from '../../../__tests__/support/listReading';
import { arbitraryText, checkProperty } from '../../../__tests__/support/properties';
import { entryFormSchema } from '../lists/formSchemas';

const FORMAT_STARTS = ['', 'Name,Note\n', '| a |\n|---|\n', '{"features":[', '<kml>', '<gpx>'];
const SYNTAX_TOKENS = [
  ...'\n\t ,;|"*_[]()<>{}#:-%&',
  ...['a', '5 Elm St', '📍', '1. ', 'geo:1,2?q=', 'https://maps.apple.com/?q=', '<Placemark>'],
];

it.each([
  { input: 'blank text', text: ' \n', expectedFailure: 'empty' },
  { input: 'only a header', text: 'Title,Note,URL\n', expectedFailure: 'noPlaces' },
  { input: 'a .kmz archive', text: 'PK\x03\x04\x14\0\0\0doc.kml', expectedFailure: 'binary' },
  { input: 'a PDF', text: '%PDF-1.7\n1 0 obj', expectedFailure: 'binary' },
  { input: 'truncated JSON', text: '{"features":[{"geo', expectedFailure: 'malformed' },
  { input: 'truncated KML', text: '<kml><Placemark><name>De', expectedFailure: 'malformed' },
  { input: 'other JSON', text: '{"colors":[]}', expectedFailure: 'unsupportedFormat' },
  { input: 'other XML', text: '<?xml version="1.0"?><svg/>', expectedFailure: 'unsupportedFormat' },
  { input: 'over 5 MB of UTF-8', text: 'é'.repeat(2_500_001), expectedFailure: 'tooLarge' },
  { input: 'a line of 5,001 characters', text: 'a'.repeat(5_001), expectedFailure: 'lineTooLong' },
])('reports $input as $expectedFailure', ({ text, expectedFailure }) => {
  expect(readList(text)).toEqual({ status: 'failure', failure: expectedFailure });
});

describe.each([
  { format: 'text', createText: count => 'Deli\n'.repeat(count) },
  { format: 'CSV', createText: count => `Name,Note\n${'Deli,Slow\n'.repeat(count)}` },
  { format: 'GPX', createText: count => `<gpx>${'<wpt><name>A</name></wpt>'.repeat(count)}</gpx>` },
  {
    format: 'GeoJSON',
    createText: count =>
      JSON.stringify({ features: Array(count).fill({ properties: { name: 'A' } }) }),
  },
])('$format', ({ createText }) => {
  it('reads 5,000 places', () => {
    expect(readNames(createText(5_000))).toHaveLength(5_000);
  });

  it('refuses 5,001 places', () => {
    expect(readList(createText(5_001)).failure).toBe('tooManyPlaces');
  });
});

it('expands no custom XML entity', () => {
  const text = '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx><wpt><name>&a;</name></wpt></gpx>';

  expect(readNames(text)).toEqual(['&a;']);
});

it('returns only places that the entry form accepts, for any text', () => {
  const arbitraryParts = fc.array(fc.oneof(fc.constantFrom(...SYNTAX_TOKENS), arbitraryText), {
    size: 'medium',
  });

  checkProperty(fc.constantFrom(...FORMAT_STARTS), arbitraryParts, (start, parts) => {
    const { places = [] } = readList(start + parts.join(''), 0);

    expect(places.filter(place => !entryFormSchema.safeParse(place).success)).toEqual([]);
  });
});

// Quadratic time on these inputs would exceed the test timeout.
describe.each(['[', '"', '*a', ' (', '<a>', '5 a, ', '|'])('%j repeated', token => {
  it.each(FORMAT_STARTS)('is refused as one line of 5 MB after %j', start => {
    expect(readList(start.padEnd(5_000_000, token)).status).toBe('failure');
  });

  it('is read as 1 MB of the longest lines', () => {
    const text = `${'A '.padEnd(5_000, token)}\n`.repeat(200);

    expect(readList(text).failure).not.toBe('lineTooLong');
  });
});
