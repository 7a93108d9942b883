import { fireEvent, screen } from '@testing-library/react-native';

import { getReceivedResults } from './responses';
import { advanceTime, backend, waitForIdle } from './testApp';
import { fillField, openSearch, pressButton, pullToRefresh, selectOption } from './userActions';

/** Longer than the debounce of any search field. */
const TYPING_PAUSE_MS = 500;
const LIST_BATCH_INTERVAL_MS = 50;

export function getNames(records) {
  return records.map(record => record.name);
}

export function getFirstRow() {
  return screen.getAllByTestId('restaurant-row')[0];
}

/** Returns the names in the rendered rows. A long list starts with only its first ten. */
export function getRowNames() {
  return screen
    .queryAllByTestId('restaurant-row')
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

/** Gives the list room for all of its rows, and returns their names. */
export async function readListedNames() {
  const layout = { x: 0, y: 0, width: 390, height: 20_000 };
  const list = screen.getByTestId('result-list');
  fireEvent(list, 'layout', { nativeEvent: { layout } });
  fireEvent(list, 'contentSizeChange', layout.width, layout.height);

  let previousRowCount;
  let names = getRowNames();
  while (names.length !== previousRowCount) {
    previousRowCount = names.length;
    await advanceTime(LIST_BATCH_INTERVAL_MS);
    names = getRowNames();
  }
  return names;
}

export async function openSearchMode(label) {
  await openSearch();
  await selectOption(label);
}

/** Opens Search with `fields` replaced in the nearest restaurant, and returns that restaurant. */
export async function openSearchWithNearest(fields) {
  await openSearch();
  const [nearestResult] = getReceivedResults();
  backend.overrideRestaurant(nearestResult.providerId, fields);
  await pullToRefresh('result-list');
  return { ...nearestResult, ...fields };
}

export async function loadMorePages(pageCount) {
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    await pressButton('Load more');
  }
}

export async function typeAndPause(label, text) {
  await fillField(label, text);
  await advanceTime(TYPING_PAUSE_MS);
}

/** Takes a label such as "Boston, MA". The city sheet must be open. */
export async function chooseCity(label) {
  await typeAndPause(/^City/, label);
  await pressButton(label);
}

export async function panMap(center) {
  fireEvent(screen.getByTestId('map'), 'centerChange', center);
  await waitForIdle();
}
