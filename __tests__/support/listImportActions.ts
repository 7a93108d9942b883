import { screen } from '@testing-library/react-native';

import { addNamedRestaurants } from './namedRestaurants';
import { backend, device } from './testApp';
import { fillField, getStoredState, openList, pressButton } from './userActions';

export async function openAddSeveral(entries = []) {
  addNamedRestaurants(backend);
  await openList(entries);
  await pressButton('Add several');
}

export async function reviewText(text) {
  await fillField('Places', text);
  await pressButton(/^(Review|Restore this backup)/);
}

export async function openReview(text, entries) {
  await openAddSeveral(entries);
  await reviewText(text);
}

export async function findRestaurants(text, entries) {
  await openReview(text, entries);
  await pressButton('Find these restaurants');
}

/** Returns the `items` of each request to /matches. */
export function getSentItems() {
  return backend.requestBodies.map(body => body.items);
}

export async function pickFile(content) {
  device.fileToPick = { name: 'places', content };
  await pressButton('Choose a file');
}

/** The lines are "Diner 1", "Diner 2" and so on. */
export function createNameLines(count) {
  return Array.from({ length: count }, (_, index) => `Diner ${index + 1}`).join('\n');
}

export function getCheckedNames() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(checkbox => checkbox.props.accessibilityLabel);
}

export function getRow(name) {
  return screen.getByRole('checkbox', { name });
}

export function getStoredEntries() {
  return getStoredState('wheel').lists[0].entries;
}
