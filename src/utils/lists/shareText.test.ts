import fc from 'fast-check';

import { entryFormSchema } from './formSchemas';
import { formatListShareText, formatRestaurantShareText, formatResultShareText } from './shareText';
import { createTestCustomEntry, createTestFoundEntry } from '../../../__tests__/support/fixtures';
import { arbitraryText, checkProperty } from '../../../__tests__/support/properties';
import { readList } from '../listImport/readList';

const TEXTS_LIKE_SYNTAX = [
  '1. Stock',
  '• Dot',
  'Open late:',
  'Eat, Drink - Be Merry (really)?',
  'Address: 5 Elm St',
  'https://maps.apple.com/?q=Other',
  'Us, from Noshwheel:',
  '| a | b |',
  '"Quoted',
  '🌮',
];

function createArbitraryField(field) {
  return fc
    .oneof(arbitraryText, fc.constantFrom('', ...TEXTS_LIKE_SYNTAX))
    .map(text => entryFormSchema.shape[field].safeParse(text).data)
    .filter(text => text !== undefined);
}

function createArbitraryDegrees(limit) {
  return fc
    .integer({ min: -limit * 1e7, max: limit * 1e7 })
    .filter(units => units !== 0)
    .map(units => units / 1e7);
}

const arbitraryPlace = fc.record({
  name: createArbitraryField('name'),
  category: createArbitraryField('category'),
  address: createArbitraryField('address'),
  coordinates: fc.option(
    fc.record({ latitude: createArbitraryDegrees(90), longitude: createArbitraryDegrees(180) }),
  ),
});

it('reads any shared list back as the same places', () => {
  const arbitraryPlaces = fc.array(arbitraryPlace, { minLength: 1, maxLength: 30 });

  checkProperty(createArbitraryField('name'), arbitraryPlaces, (name, places) => {
    const entries = places.map(place => createTestCustomEntry(place.name, place));

    expect(readList(formatListShareText({ name, entries })).places).toEqual(
      places.map(place => ({ ...place, notes: '', nonPlaceKind: null })),
    );
  });
});

it.each([formatResultShareText, formatRestaurantShareText])(
  'reads any text of %p back as the same place',
  formatText => {
    checkProperty(arbitraryPlace, place => {
      expect(readList(formatText(createTestCustomEntry(place.name, place))).places).toEqual([
        { ...place, category: '', notes: '', nonPlaceKind: null },
      ]);
    });
  },
);

it('formats a list as readable text without its notes', () => {
  const entries = [createTestFoundEntry(), createTestCustomEntry('Home', { notes: 'Code 1234' })];

  expect(formatListShareText({ name: 'Lunch', entries }).split('\n')).toEqual([
    'Places on Lunch, from Noshwheel:',
    '',
    '• Slice House',
    'Category: Pizza',
    'Address: 1 Main St',
    'https://www.google.com/maps/search/?api=1&query=34.0712345,-118.4054321',
    '',
    '• Home',
  ]);
});

it('links a result without coordinates by its name and address', () => {
  const entry = createTestCustomEntry('Mac & Co', { address: '5 Elm St #2' });

  expect(formatResultShareText(entry).split('\n')).toEqual([
    'The wheel says: Mac & Co',
    'Address: 5 Elm St #2',
    'https://www.google.com/maps/search/?api=1&query=Mac%20%26%20Co%2C%205%20Elm%20St%20%232',
  ]);
});
