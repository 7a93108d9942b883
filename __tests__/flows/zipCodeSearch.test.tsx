import { screen } from '@testing-library/react-native';

import { openSearchMode } from '../support/searchActions';
import { device, restartApp } from '../support/testApp';
import {
  applyFilters,
  checkSearchResults,
  fillField,
  getField,
  getLastSearchParameters,
  getStoredState,
  pressButton,
} from '../support/userActions';

beforeEach(async () => {
  device.permission = 'denied';
  await openSearchMode('Zip code');
});

it.each([
  [' 90210 ', '90210'],
  ['90210-1234', '90210'],
  ['９０２１０', '90210'],
  ['02210', '02210'],
])('searches "%s" as %s', async (text, expectedZip) => {
  await fillField('Zip code', text);

  expect(getLastSearchParameters()).toMatchObject({ mode: 'zip', zip: expectedZip });
});

it('reports an unknown zip code', async () => {
  await fillField('Zip code', '00000');

  expect(screen.getByText("We couldn't find that zip code")).toBeVisible();
});

it('keeps an unfinished zip code when a filter changes', async () => {
  await fillField('Zip code', '02108');
  await fillField('Zip code', '902');

  await applyFilters('Pizza');

  expect(getField('Zip code')).toHaveDisplayValue('902');
});

it('remembers the mode and the zip code across a restart', async () => {
  await fillField('Zip code', '02108');

  await restartApp();
  await pressButton('Find restaurants');

  expect(screen.getByText('Nearest to 02108')).toBeVisible();
});

it("stores the zip code as the origin of an added entry's distance", async () => {
  await fillField('Zip code', '02144');

  const [{ distanceMeters }] = await checkSearchResults(1);

  const [entry] = getStoredState('wheel').lists[0].entries;
  expect(entry.searchDistance).toEqual({ meters: distanceMeters, originName: '02144' });
});
