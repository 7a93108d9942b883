import { fireEvent, screen } from '@testing-library/react-native';

import { createTestList, serializeLists } from './fixtures';
import { getReceivedResults } from './responses';
import { advanceTime, backend, device, renderApp, runEvent, waitForIdle } from './testApp';

/** The longest that a spin may take. */
const MAX_SPIN_DURATION_MS = 5_000;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitForIdle();
}

export async function pressButton(name) {
  await pressElement(getButton(name));
}

export async function selectOption(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function toggleCheckbox(name) {
  await pressElement(screen.getByRole('checkbox', { name }));
}

export async function toggleSwitch(name) {
  await pressElement(screen.getByRole('switch', { name }));
}

export function getField(label) {
  return screen.getAllByLabelText(label).find(element => element.type === 'TextInput');
}

export async function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
  await waitForIdle();
}

export async function pullToRefresh(testId) {
  await runEvent(screen.getByTestId(testId).props.refreshControl.props.onRefresh);
}

export async function renderAppWithEntries(entries) {
  device.storedItems.set('persist:wheel', serializeLists([createTestList('My list', entries)]));
  await renderApp();
}

export async function openList(entries) {
  await renderAppWithEntries(entries);
  await pressButton('My list');
}

export async function openSearch() {
  await renderApp();
  await pressButton('Find restaurants');
}

/** Ticks the named checkboxes in the filter sheet and applies them. */
export async function applyFilters(...checkboxNames) {
  await pressButton(/^Food:/);
  for (const name of checkboxNames) {
    await toggleCheckbox(name);
  }
  await pressButton('Show places');
}

export async function checkSearchResults(count) {
  for (const checkbox of screen.getAllByRole('checkbox', { name: /^On wheel/ }).slice(0, count)) {
    await pressElement(checkbox);
  }
  return getReceivedResults().slice(0, count);
}

/** Goes from a fresh install to a wheel of restaurants that the backend lists, and returns them. */
export async function renderAppWithResults(count) {
  await openSearch();
  const results = await checkSearchResults(count);
  await pressButton('Back');
  return results;
}

export async function openFirstResult() {
  const [result] = getReceivedResults();
  await pressElement(screen.getAllByTestId('restaurant-row')[0]);
  return result;
}

export async function finishSpin() {
  await advanceTime(MAX_SPIN_DURATION_MS);
}

export async function spinWheel(buttonName = 'Spin') {
  await pressButton(buttonName);
  await finishSpin();
}

export function getHeadingText() {
  return screen.getAllByRole('heading')[0].props.children;
}

export function getWheelNames() {
  const [, names] = screen.getByRole('img').props['aria-label'].split(': ');
  return names?.replaceAll(/ \((closed|no longer listed)\)/g, '').split(', ') ?? [];
}

export function getEntryNames() {
  return screen
    .queryAllByTestId('entry-row')
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

export function getRequestUrls(pathPrefix) {
  return backend.requestUrls.filter(url => url.startsWith(pathPrefix));
}

export function getLastSearchParameters() {
  return Object.fromEntries(new URL(getRequestUrls('/search').at(-1), backend.url).searchParams);
}

export function getStoredState(sliceName) {
  return JSON.parse(device.storedItems.get(`persist:${sliceName}`));
}
