import { screen } from '@testing-library/react-native';

import {
  getFirstRow,
  getRowNames,
  openSearchWithNearest,
  readListedNames,
} from '../support/searchActions';
import { backend, delayNextResponse, restartApp, runEvent } from '../support/testApp';
import {
  applyFilters,
  getButton,
  getLastSearchParameters,
  getRequestUrls,
  openSearch,
  pressButton,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '../support/userActions';

async function applySwitch(label) {
  await pressButton('Food: any');
  await toggleSwitch(label);
  await pressButton('Show places');
}

it('sends no filter but the distance by default', async () => {
  await openSearch();

  expect(Object.keys(getLastSearchParameters()).sort().join()).toBe(
    'latitude,limit,longitude,mode,offset,radiusMeters',
  );
});

it.each([
  ['1 mi', '1609'],
  ['25 mi', '40000'],
])('sends the distance %s as %s meters', async (label, expectedRadius) => {
  await openSearch();
  await pressButton('Distance: 5 mi');

  await selectOption(label);
  await pressButton('Show places');

  expect(getLastSearchParameters().radiusMeters).toBe(expectedRadius);
});

it('sends several edits as one search with comma-separated values', async () => {
  await openSearch();

  await applyFilters('Thai', 'Pizza', 'Expensive', 'Inexpensive');

  expect(getRequestUrls('/search')).toHaveLength(2);
  expect(getLastSearchParameters()).toMatchObject({ categories: 'pizza,thai', priceLevels: '1,3' });
});

it('remembers the filters across a restart', async () => {
  await openSearch();
  await applyFilters('Thai');

  await restartApp();
  await pressButton('Find restaurants');

  expect(getButton('Food: Thai')).toBeVisible();
});

it('clears the filters on Reset', async () => {
  await openSearch();
  await applyFilters('Thai');

  await pressButton('Food: Thai');
  await pressButton('Reset');
  await pressButton('Show places');

  expect(getButton('Food: any')).toBeVisible();
});

it('hides the filters that the source does not support', async () => {
  backend.setSupportedFilters([]);
  await openSearch();

  await pressButton('Food: any');

  expect(screen.queryByText('Price', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('stops sending a saved filter that the source no longer supports', async () => {
  await openSearch();
  await applyFilters('Inexpensive');

  backend.setSupportedFilters([]);
  await restartApp();
  await pressButton('Find restaurants');

  expect(getLastSearchParameters().priceLevels).toBeUndefined();
  expect(await readListedNames()).toHaveLength(20);
});

it('omits a chain with "No chains" on', async () => {
  const chain = await openSearchWithNearest({ brand: 'Big Chain' });

  await applySwitch('No chains');

  expect(getRowNames()).toHaveLength(10);
  expect(getRowNames()).not.toContain(chain.name);
});

it('lists a chain again after a tap on the "No chains" chip', async () => {
  const chain = await openSearchWithNearest({ brand: 'Big Chain' });
  await applySwitch('No chains');

  await toggleCheckbox('No chains');

  expect(getRowNames()).toContain(chain.name);
});

it('sends the selected kinds', async () => {
  await openSearch();

  await applyFilters('Coffee', 'A meal');

  expect(getLastSearchParameters().kinds).toBe('coffee,meal');
});

it('omits a restaurant below the minimum rating', async () => {
  const restaurant = await openSearchWithNearest({ rating: 3.5 });
  await pressButton('Food: any');

  await selectOption('4+ stars');
  await pressButton('Show places');

  expect(getFirstRow()).toHaveAccessibleName(/Rated (4|4.5|5) out of 5/);
  expect(getRowNames()).not.toContain(restaurant.name);
});

it('names the selected kind on its chip', async () => {
  await openSearch();

  await applyFilters('Coffee');

  expect(getButton('Kind of place: Coffee')).toBeVisible();
});

it.each([
  [['Thai'], /Thai · Vegetarian options ·/],
  [['Thai', 'Noodle', 'Vegetarian'], /Thai · Vegetarian ·/],
])('says why a restaurant titled %j is vegetarian', async (categoryTitles, expectedText) => {
  await openSearchWithNearest({ categoryTitles, categoryAliases: ['thai', 'vegetarian'] });

  await applyFilters('Vegetarian');

  expect(getFirstRow()).toHaveTextContent(expectedText);
});

describe('a restaurant with no listed hours', () => {
  const SWITCH_LABEL = 'Include places with no listed hours';
  let restaurant;

  beforeEach(async () => {
    restaurant = await openSearchWithNearest({ openIntervals: null });
  });

  it('is omitted by default', () => {
    expect(getRowNames()).toHaveLength(10);
    expect(getRowNames()).not.toContain(restaurant.name);
  });

  it('is listed with the switch on', async () => {
    await applySwitch(SWITCH_LABEL);

    expect(getFirstRow()).toHaveTextContent(/Hours not listed/);
  });

  it('has its filter on the bar after a restart', async () => {
    await applySwitch(SWITCH_LABEL);

    await restartApp();
    await pressButton('Find restaurants');

    expect(screen.getByRole('checkbox', { name: 'Unlisted hours too' })).toBeChecked();
  });
});

it('ignores a slow response to earlier filters', async () => {
  await openSearch();
  const releaseResponse = delayNextResponse();
  await applyFilters('Thai');
  await applyFilters('Thai', 'Pizza');

  await runEvent(releaseResponse);

  expect(getFirstRow()).toHaveAccessibleName(/, Pizza,/);
});
