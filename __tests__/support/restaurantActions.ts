import { screen, within } from '@testing-library/react-native';

import { createTestList, serializeLists } from './fixtures';
import { device, renderApp, setScenario } from './testApp';
import { openList, pressButton, pressElement } from './userActions';

// The fake backend does not list a test entry, so these keep it from responding.

/** Opens Result for the first of `entries`, which has just been picked. */
export async function openLastPick(entries) {
  const lastPick = {
    entryId: entries[0].id,
    pickedAt: new Date().toISOString(),
    isCommitted: false,
  };
  const list = { ...createTestList('My list', entries), lastPick };
  device.storedItems.set('persist:wheel', serializeLists([list]));
  device.setOffline(true);
  await renderApp();
  await pressButton(/^Last pick/);
}

export async function openEntryDetails(entry) {
  setScenario('timeout');
  await openList([entry]);
  await pressElement(screen.getByTestId('entry-row'));
}

/** Returns each row of the week's hours as its day and its times. */
export function getHoursRows() {
  return screen.getAllByTestId('hours-row').map(row =>
    within(row)
      .getAllByText(/./)
      .map(text => text.props.children),
  );
}

export function queryHiddenElement(testId) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}
