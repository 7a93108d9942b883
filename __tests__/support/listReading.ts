import { readList } from '../../src/utils/listImport/readList';

/** Returns the places that start ticked, without their empty fields. */
export function readPlaces(text, nameColumn) {
  const reading = readList(text, nameColumn);
  expect(reading).toMatchObject({ status: 'success' });
  return reading.places
    .filter(place => place.nonPlaceKind === null)
    .map(place => Object.fromEntries(Object.entries(place).filter(([, value]) => value)));
}

export function readNames(text, nameColumn) {
  return readPlaces(text, nameColumn).map(place => place.name);
}
