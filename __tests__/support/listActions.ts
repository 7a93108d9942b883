import { fireEvent } from '@testing-library/react-native';

import { serializeLists } from './fixtures';
import { device, renderApp, runEvent } from './testApp';
import { fillField, getButton, pressButton } from './userActions';

/** The first list is active. */
export async function renderAppWithLists(lists) {
  device.storedItems.set('persist:wheel', serializeLists(lists));
  await renderApp();
}

/** Call it before the app is rendered. */
export function storePlannedTime(plannedTime) {
  const spins = { spinRecords: [], plannedTime, _persist: { version: 2 } };
  device.storedItems.set('persist:spins', JSON.stringify(spins));
}

/** Runs a screen reader's action on a row of My list. */
export async function runRowAction(entryName, actionName) {
  const row = getButton(new RegExp(`^${entryName},`));
  await runEvent(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export async function addCustomEntry(name) {
  await pressButton('Add my own');
  await fillField('Name', name);
  await pressButton('Save');
}
